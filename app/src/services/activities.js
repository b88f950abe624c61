import {api, pagedList} from './api';

const KEEP_SEARCH_SECONDS = 60;

const signUpPath = (id) => `/activities/${id}/sign-up`;

const activityPages = {
  ...pagedList((params) => ({path: '/activities', params})),
  providesTags: ['Activity'],
};

const activitiesApi = api
  .enhanceEndpoints({addTagTypes: ['Activity', 'CalendarFeed']})
  .injectEndpoints({
    endpoints: (build) => ({
      catalogue: build.infiniteQuery(activityPages),
      foundActivities: build.infiniteQuery({
        ...activityPages,
        keepUnusedDataFor: KEEP_SEARCH_SECONDS,
      }),
      activity: build.query({
        query: (id) => ({path: `/activities/${id}`}),
        providesTags: ['Activity'],
      }),
      signUpForActivity: build.mutation({
        query: ({id, note}) => ({
          method: 'PUT',
          path: signUpPath(id),
          body: {note},
        }),
        // A refusal means that the list is behind.
        invalidatesTags: (_, error) => (error ? ['Activity'] : []),
      }),
      withdrawFromActivity: build.mutation({
        query: ({id}) => ({method: 'DELETE', path: signUpPath(id)}),
        invalidatesTags: ['Activity'],
      }),
      calendarFeed: build.query({
        query: () => ({path: '/calendar-feed'}),
        providesTags: ['CalendarFeed'],
      }),
      changeCalendarFeed: build.mutation({
        query: (method) => ({method, path: '/calendar-feed'}),
        invalidatesTags: ['CalendarFeed'],
        extraOptions: {sync: false},
      }),
    }),
  });

export const {
  useCatalogueInfiniteQuery,
  useFoundActivitiesInfiniteQuery,
  useActivityQuery,
  useSignUpForActivityMutation,
  useCalendarFeedQuery,
  useChangeCalendarFeedMutation,
} = activitiesApi;

// A mutation's hook draws its owner again at each call, and here that is the whole list.
const untracked = (name) => (input) =>
  activitiesApi.endpoints[name].initiate(input, {track: false});

export const signUpFor = untracked('signUpForActivity');
export const withdrawFrom = untracked('withdrawFromActivity');

export const fetchCatalogue = () =>
  activitiesApi.endpoints.catalogue.initiate(
    {},
    {subscribe: false, forceRefetch: true},
  );

/** An activity as a loaded list holds it, so that its page opens at once and offline. */
export const selectListedActivity = (state, id) =>
  ['catalogue', 'foundActivities']
    .flatMap((list) =>
      api.util
        .selectCachedArgsForQuery(state, list)
        .map((filter) => activitiesApi.endpoints[list].select(filter)(state)),
    )
    .flatMap(({data}) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((activity) => activity.id === id);
