import {useMemo} from 'react';
import {useNextPage} from './useNextPage';

/** Turns the result of an infinite query over `pagedList` into the props of a List. */
export function usePagedRows(query) {
  const pages = query.currentData?.pages;
  const data = useMemo(() => pages?.flatMap(({items}) => items), [pages]);
  return {
    data,
    loading: !data && !query.error,
    loadingMore: query.isFetchingNextPage,
    // The header says that the app is offline, and the last copy shows.
    error: data && query.error?.code === 'offline' ? undefined : query.error,
    onRefresh: query.refetch,
    onEndReached: useNextPage(query),
  };
}
