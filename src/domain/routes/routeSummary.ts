import type { RouteOutline } from './routeOutline';

/** `waiting` is queued, `sent` was handed to the link, `onWatch` was acknowledged. */
export type RouteWatchStatus = 'notSent' | 'waiting' | 'sent' | 'onWatch';

/** What a list shows of a route. Reading it loads no points. */
export interface RouteSummary {
  id: string;
  name: string;
  totalDistanceM: number;
  pointCount: number;
  sessionCount: number;
  updatedAt: string;
  outline: RouteOutline;
  watchStatus: RouteWatchStatus;
}

export type RouteSortOrder = 'date' | 'name';

export interface RouteListFilter {
  sortOrder: RouteSortOrder;
  tag: string | null;
  searchText: string;
}
