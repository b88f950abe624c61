import {courseChanges, newCourse} from '#domain/courses/schemas.js';
import {newId} from '../../base/core/ids.js';
import {requireOwnFile} from '../files/store.js';
import {invalid, notFound} from '../../base/core/errors.js';
import {courseQuery, listCourses, readCourse} from './courses.js';

const isUploaded = (url) => url.startsWith('/');

export const refreshLists = (ctx) =>
  ctx.emitToTherapists('stale', {tags: ['Academy']});

async function checkedColumns(ctx, {lessons, ...course}) {
  const expert = await ctx.db
    .selectFrom('experts')
    .select('id')
    .where('id', '=', course.expertId)
    .executeTakeFirst();
  if (!expert) throw invalid({expertId: 'There is no such expert.'});
  for (const [index, {videoUrl}] of lessons.entries()) {
    if (!isUploaded(videoUrl)) continue;
    await requireOwnFile(ctx, videoUrl, `lessons.${index}.videoUrl`, 'video');
  }
  return {...course, lessons: JSON.stringify(lessons)};
}

async function openToTherapists(ctx, courseId, lessons) {
  const urls = new Set(
    lessons.map(({videoUrl}) => videoUrl).filter(isUploaded),
  );
  await ctx.db
    .deleteFrom('courseVideos')
    .where('courseId', '=', courseId)
    .execute();
  if (urls.size) {
    await ctx.db
      .insertInto('courseVideos')
      .values([...urls].map((url) => ({url, courseId})))
      .execute();
  }
  refreshLists(ctx);
  return readCourse(ctx, courseId);
}

async function publishCourse(ctx) {
  const id = newId();
  const columns = await checkedColumns(ctx, ctx.body);
  await ctx.db
    .insertInto('courses')
    .values({...columns, id, publishedAt: ctx.now})
    .execute();
  return openToTherapists(ctx, id, ctx.body.lessons);
}

async function changeCourse(ctx) {
  const {id} = ctx.record;
  const stored = await ctx.db
    .selectFrom('courses')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!stored) throw notFound();
  const course = {...stored, ...ctx.body};
  await ctx.db
    .updateTable('courses')
    .set(await checkedColumns(ctx, course))
    .where('id', '=', id)
    .execute();
  return openToTherapists(ctx, id, course.lessons);
}

async function withdrawCourse(ctx) {
  await ctx.db.deleteFrom('courses').where('id', '=', ctx.record.id).execute();
  refreshLists(ctx);
}

export const publishingRoutes = [
  {
    method: 'POST',
    path: '/review/courses',
    summary: 'Publish a course',
    role: 'reviewer',
    body: newCourse,
    handle: publishCourse,
  },
  {
    method: 'GET',
    path: '/review/courses',
    summary: 'The published courses',
    role: 'reviewer',
    query: courseQuery,
    handle: listCourses,
  },
  {
    method: 'PATCH',
    path: '/review/courses/:id',
    summary: 'Change a course',
    role: 'reviewer',
    finds: 'courses',
    body: courseChanges,
    handle: changeCourse,
  },
  {
    method: 'DELETE',
    path: '/review/courses/:id',
    summary: 'Withdraw a course, and close its videos',
    role: 'reviewer',
    finds: 'courses',
    handle: withdrawCourse,
  },
];
