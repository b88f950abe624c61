import {NOT_STARTED, withPosition} from '#domain/courses/progress.js';
import {playPosition} from '#domain/courses/schemas.js';
import {invalid} from '../../base/core/errors.js';

export async function loadProgress(ctx, courseIds) {
  const rows = await ctx
    .own('courseProgress')
    .selectAll()
    .where('courseId', 'in', courseIds)
    .execute();
  return rows.map(({courseId, lessonIndex, positions}) => ({
    id: courseId,
    courseId,
    lessonIndex,
    positionSec: positions[lessonIndex],
    positions,
  }));
}

async function readProgress(ctx) {
  const {id} = ctx.record;
  const [progress] = await loadProgress(ctx, [id]);
  return progress ?? {id, courseId: id, ...NOT_STARTED};
}

async function savePosition(ctx) {
  const {record: course, account, body} = ctx;
  const last = course.lessons.length - 1;
  if (body.lessonIndex > last) {
    throw invalid({lessonIndex: `This course's lessons are 0 to ${last}.`});
  }
  const progress = withPosition(await readProgress(ctx), body);
  const columns = {
    lessonIndex: progress.lessonIndex,
    positions: JSON.stringify(progress.positions),
  };
  await ctx.db
    .insertInto('courseProgress')
    .values({therapistId: account.id, courseId: course.id, ...columns})
    .onConflict((clash) =>
      clash.columns(['therapistId', 'courseId']).doUpdateSet(columns),
    )
    .execute();
  ctx.changed(account.id, 'courseProgress', course.id);
  return {id: course.id, courseId: course.id, ...progress};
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
