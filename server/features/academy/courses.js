import {courseFilter} from '#domain/courses/schemas.js';
import {page, pageQuery} from '../../base/http/paging.js';

const selectCourses = (db) =>
  db
    .selectFrom('courses')
    .innerJoin('experts', 'experts.id', 'courses.expertId')
    .selectAll('courses')
    .select(['experts.name as expertName', 'experts.title as expertTitle']);

const courseView = ({expertName, expertTitle, ...course}) => ({
  ...course,
  expert: {id: course.expertId, name: expertName, title: expertTitle},
});

export const readCourse = async ({db}, id) =>
  courseView(
    await selectCourses(db).where('courses.id', '=', id).executeTakeFirst(),
  );

export async function listCourses({db, query}) {
  const {field, expertId} = query;
  const matching = selectCourses(db)
    .$if(Boolean(field), (rows) => rows.where('field', '=', field))
    .$if(Boolean(expertId), (rows) => rows.where('expertId', '=', expertId));
  const {items, next} = await page(matching, query, {
    by: ['publishedAt', 'courses.id'],
    direction: 'desc',
  });
  return {items: items.map(courseView), next};
}

export const courseQuery = pageQuery.extend(courseFilter.shape);

export async function isLessonVideo({db, account}, {url}) {
  if (account.role === 'patient') return false;
  const lesson = await db
    .selectFrom('courseVideos')
    .select('courseId')
    .where('url', '=', url)
    .limit(1)
    .executeTakeFirst();
  return Boolean(lesson);
}

export const courseRoutes = [
  {
    method: 'GET',
    path: '/courses',
    summary: 'Courses, newest first, by field or by expert',
    role: 'therapist',
    query: courseQuery,
    handle: listCourses,
  },
  {
    method: 'GET',
    path: '/courses/:id',
    summary: 'A course with its lessons',
    role: 'therapist',
    finds: 'courses',
    handle: (ctx) => readCourse(ctx, ctx.record.id),
  },
];
