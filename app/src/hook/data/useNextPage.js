import {useEffect, useState} from 'react';

/** A List's `onEndReached` for an infinite query. A list says so only once, so it is remembered during a refresh. */
export function useNextPage(query) {
  const {hasNextPage, isFetching, isFetchingNextPage, fetchNextPage} = query;
  const [isWanted, setWanted] = useState(false);
  useEffect(() => {
    if (!isWanted || isFetching) return;
    setWanted(false);
    if (hasNextPage) fetchNextPage();
  }, [isWanted, isFetching, hasNextPage, fetchNextPage]);
  return () => {
    if (hasNextPage && !isFetchingNextPage) setWanted(true);
  };
}
