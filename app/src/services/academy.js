import {api, pagedList} from './api';

const ACADEMY = ['Academy'];

export const {
  useCourseQuery,
  useCoursesInfiniteQuery,
  useExpertQuery,
  useExpertsInfiniteQuery,
} = api.enhanceEndpoints({addTagTypes: ACADEMY}).injectEndpoints({
  endpoints: (build) => ({
    courses: build.infiniteQuery({
      ...pagedList((params) => ({path: '/courses', params})),
      providesTags: ACADEMY,
    }),
    course: build.query({
      query: (id) => ({path: `/courses/${id}`}),
      providesTags: ACADEMY,
    }),
    experts: build.infiniteQuery({
      ...pagedList(() => ({path: '/experts'})),
      providesTags: ACADEMY,
    }),
    expert: build.query({
      query: (id) => ({path: `/experts/${id}`}),
      providesTags: ACADEMY,
    }),
  }),
});

/** A course from a list then opens at once, offline too. */
export const cacheCourse = (course) =>
  api.util.upsertQueryEntries([
    {endpointName: 'course', arg: course.id, value: course},
  ]);
