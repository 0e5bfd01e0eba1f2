import {useEffect} from 'react';

/** Fetches a `pagedEndpoint` query's remaining pages, one after another. */
export function useAllPages(query) {
  const {currentData, hasNextPage, isFetching, error, fetchNextPage} = query;
  const canGoOn = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (canGoOn) {
      fetchNextPage();
    }
  }, [canGoOn, currentData, fetchNextPage]);
}
