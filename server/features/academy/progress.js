import mapValues from 'lodash/mapValues.js';
import {NOT_STARTED, withReport} from '#domain/courses/progress.js';
import {playPosition} from '#domain/courses/schemas.js';
import {invalid} from '../../base/core/errors.js';

const storedProgress = (ctx, courseIds) =>
  ctx
    .own('courseProgress')
    .selectAll()
    .where('courseId', 'in', courseIds)
    .execute();

const present = ({courseId, lessonIndex, positions, watched}) => ({
  id: courseId,
  courseId,
  lessonIndex,
  positionSec: positions[lessonIndex] ?? 0,
  positions,
  watched,
});

export const loadProgress = async (ctx, courseIds) =>
  (await storedProgress(ctx, courseIds)).map(present);

async function progressOfCourse(ctx) {
  const courseId = ctx.record.id;
  const [row] = await storedProgress(ctx, [courseId]);
  return row ?? {courseId, ...NOT_STARTED, playedAt: {}};
}

const readProgress = async (ctx) => present(await progressOfCourse(ctx));

async function savePosition(ctx) {
  const {record: course, account, body, now} = ctx;
  const last = course.lessons.length - 1;
  if (body.lessonIndex > last) {
    throw invalid({lessonIndex: `This course's lessons are 0 to ${last}.`});
  }
  // A clock that was ahead must not outrank every later position.
  const notAhead = (at) => (at < now ? at : now);
  const stored = await progressOfCourse(ctx);
  const progress = withReport(
    {...stored, playedAt: mapValues(stored.playedAt, notAhead)},
    course.lessons,
    {...body, playedAt: notAhead(body.playedAt)},
  );
  const columns = {
    lessonIndex: progress.lessonIndex,
    positions: JSON.stringify(progress.positions),
    watched: JSON.stringify(progress.watched),
    playedAt: JSON.stringify(progress.playedAt),
  };
  await ctx.db
    .insertInto('courseProgress')
    .values({therapistId: account.id, courseId: course.id, ...columns})
    .onConflict((clash) =>
      clash.columns(['therapistId', 'courseId']).doUpdateSet(columns),
    )
    .execute();
  ctx.changed(account.id, 'courseProgress', course.id);
  return present({...progress, courseId: course.id});
}

const ofCourse = {
  path: '/courses/:id/progress',
  role: 'therapist',
  finds: 'courses',
};

export const progressRoutes = [
  {
    ...ofCourse,
    method: 'GET',
    summary: 'Where each lesson was stopped',
    handle: readProgress,
  },
  {
    ...ofCourse,
    method: 'PUT',
    summary: 'Remember the position in a lesson',
    body: playPosition,
    handle: savePosition,
  },
];
