import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  pageSize: number;
  readPage: (pageIndex: number) => Promise<Item[]>;
}

export interface PagedQuery<Item> {
  status: 'pending' | 'error' | 'success';
  items: Item[];
  /** True while `items` still belong to the previous `queryKey`. */
  isOutdated: boolean;
  loadNextPage: () => void;
  reloadPages: () => void;
}

export function usePagedQuery<Item>({
  queryKey,
  pageSize,
  readPage,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const {
    status,
    data,
    dataUpdatedAt,
    isPlaceholderData,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === pageSize ? pages.length : undefined,
    placeholderData: keepPreviousData,
  });
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  if (isPlaceholderData && requestedPageCount > 1) {
    setRequestedPageCount(1);
  }

  // A list reports its end once, so a request during a reload waits until the reload has ended.
  const isNextPageDue =
    status === 'success' &&
    hasNextPage &&
    !isFetching &&
    pageCount < requestedPageCount;
  useEffect(() => {
    if (isNextPageDue) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, isNextPageDue, dataUpdatedAt]);

  return {
    status,
    items: useMemo(() => data?.pages.flat() ?? [], [data]),
    isOutdated: isPlaceholderData,
    loadNextPage: () => setRequestedPageCount(pageCount + 1),
    reloadPages: () => void refetch(),
  };
}
