import { useEffect, useState } from 'react';
import type { QueryResult } from './QueryView';

const MAX_PAGE_COUNT_AT_TOP = 3;

/** The result of a plain or an infinite query. */
export interface ListQueryResult<Data> extends QueryResult<Data> {
  originalArgs?: unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

/** Returns a function that loads the next page, waiting first for a refetch in progress, which would discard the request. */
export function useNextPageRequest({
  isFetching,
  hasNextPage,
  fetchNextPage,
}: ListQueryResult<unknown>) {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      if (hasNextPage) {
        fetchNextPage?.();
      }
    }
  }, [fetchNextPage, hasNextPage, isFetching, isRequested]);
  return () => setIsRequested(true);
}

/** A live event refetches every loaded page, so a long list that is back at its top keeps only the first. */
export function usePageEviction(
  { currentData, error, isFetching, refetch }: ListQueryResult<unknown>,
  isAtTop: boolean,
) {
  const shouldEvict =
    isAtTop &&
    !isFetching &&
    !error &&
    countPages(currentData) > MAX_PAGE_COUNT_AT_TOP;
  useEffect(() => {
    if (shouldEvict) {
      refetch({ refetchCachedPages: false });
    }
  }, [refetch, shouldEvict]);
}

function countPages(data: unknown): number {
  return data instanceof Object && 'pages' in data && Array.isArray(data.pages)
    ? data.pages.length
    : 0;
}
