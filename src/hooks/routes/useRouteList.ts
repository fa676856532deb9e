import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import {
  listRouteSummaries,
  ROUTE_PAGE_SIZE,
} from '../../database/phone/routeSummaryRepository';
import type {
  RouteListFilter,
  RouteSummary,
} from '../../domain/routes/routeSummary';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useTags } from './useTags';

const INITIAL_FILTER: RouteListFilter = {
  sortOrder: 'date',
  tag: null,
  searchText: '',
};

type RouteListStatus = 'loading' | 'failed' | 'empty' | 'noMatch' | 'ready';

interface RouteList {
  status: RouteListStatus;
  summaries: PagedQuery<RouteSummary>;
  tags: string[];
  filter: RouteListFilter;
  updateFilter: (changes: Partial<RouteListFilter>) => void;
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
  const summaries = usePagedQuery({
    queryKey: ['routeSummaries', filter],
    pageSize: ROUTE_PAGE_SIZE,
    readPage: pageIndex => listRouteSummaries(database, filter, pageIndex),
  });

  return {
    status: getListStatus(summaries, filter),
    summaries,
    tags,
    filter,
    updateFilter: changes => setChosenFilter({ ...filter, ...changes }),
  };
}

function getListStatus(
  summaries: PagedQuery<RouteSummary>,
  filter: RouteListFilter,
): RouteListStatus {
  if (summaries.items.length > 0) {
    return 'ready';
  }
  if (summaries.status === 'error') {
    return 'failed';
  }
  if (summaries.status === 'pending') {
    return 'loading';
  }
  const isFiltered = filter.tag !== null || filter.searchText !== '';
  return isFiltered || summaries.isOutdated ? 'noMatch' : 'empty';
}
