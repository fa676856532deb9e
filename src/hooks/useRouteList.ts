import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import {
  listRouteSummaries,
  ROUTE_PAGE_SIZE,
} from '../database/phone/routeSummaryRepository';
import type {
  RouteListFilter,
  RouteSummary,
} from '../domain/routes/routeSummary';
import { useTags } from './useTags';

const INITIAL_FILTER: RouteListFilter = {
  sortOrder: 'date',
  tag: null,
  searchText: '',
};

type RouteListStatus = 'loading' | 'failed' | 'empty' | 'noMatch' | 'ready';

interface RouteList {
  status: RouteListStatus;
  summaries: RouteSummary[];
  tags: string[];
  filter: RouteListFilter;
  updateFilter: (changes: Partial<RouteListFilter>) => void;
  loadNextPage: () => void;
  reloadList: () => void;
}

export function useRouteList(): RouteList {
  const { database } = useRuntime();
  const tags = useTags();
  const [chosenFilter, setChosenFilter] = useState(INITIAL_FILTER);
  // The chosen tag disappears when its last route is deleted or edited.
  const filter = {
    ...chosenFilter,
    tag: tags.find(tag => tag === chosenFilter.tag) ?? null,
  };

  const query = useInfiniteQuery({
    queryKey: ['routeSummaries', filter],
    queryFn: ({ pageParam }) => listRouteSummaries(database, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === ROUTE_PAGE_SIZE ? pages.length : undefined,
    placeholderData: keepPreviousData,
  });
  const summaries = query.data?.pages.flat() ?? [];

  function getStatus(): RouteListStatus {
    if (summaries.length > 0) {
      return 'ready';
    }
    if (query.isError) {
      return 'failed';
    }
    if (query.isPending) {
      return 'loading';
    }
    const isFiltered = filter.tag !== null || filter.searchText !== '';
    return isFiltered || query.isPlaceholderData ? 'noMatch' : 'empty';
  }

  return {
    status: getStatus(),
    summaries,
    tags,
    filter,
    updateFilter: changes => setChosenFilter({ ...filter, ...changes }),
    loadNextPage: () => {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadList: () => void query.refetch(),
  };
}
