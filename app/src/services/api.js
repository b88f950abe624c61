import {createApi} from '@reduxjs/toolkit/query/react';
import pick from 'lodash/pick';
import {REHYDRATE} from 'redux-persist';

async function baseQuery(options, {type, extra}, {sync = true} = {}) {
  const read = options.asDataUri ? extra.loadPhoto : extra.request;
  const send = type === 'mutation' && sync ? extra.writeOnline : read;
  try {
    return {data: await send(options)};
  } catch (error) {
    return {error};
  }
}

/** Each resource adds its own endpoints. A query gives `{method, path, params, body}`. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE && action.payload
      ? {queries: action.payload.queries, mutations: {}, provided: {}}
      : undefined,
});

/** `refetch` does nothing while a request runs, though that one's answer may be from before the change. */
export const askAgain =
  ({name}, argument) =>
  async (dispatch) => {
    await dispatch(api.util.getRunningQueryThunk(name, argument));
    dispatch(api.util.prefetch(name, argument, {force: true}));
  };

const watching = (...fields) => ({
  selectFromResult: (result) =>
    pick(result, ['currentData', 'error', ...fields]),
});

/** Options for a query's hook. Its screen is then not drawn again each time that a request starts or ends with nothing new. */
export const REDRAW_ON_NEW_DATA = watching();

/** The same for `usePagedRows`, which must also know when a request runs. */
export const REDRAW_ON_NEW_DATA_OR_FETCH = watching(
  'hasNextPage',
  'isFetching',
  'isFetchingNextPage',
);

/** The definition of an infinite query over one of the server's `{items, next}` lists. */
export const pagedList = (requestFor) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (page) => page.next ?? undefined,
  },
  query({queryArg, pageParam}) {
    const {path, params} = requestFor(queryArg);
    return {path, params: {...params, cursor: pageParam}};
  },
});
