import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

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
    isPlaceholderData,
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

  return {
    status,
    items: useMemo(() => data?.pages.flat() ?? [], [data]),
    isOutdated: isPlaceholderData,
    loadNextPage: () => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadPages: () => void refetch(),
  };
}
