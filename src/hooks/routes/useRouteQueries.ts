import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import { findRoute } from '../../database/phone/routeRepository';
import type { Route } from '../../domain/routes/types';
import {
  loadRouteDetail,
  type RouteDetail,
} from '../../lib/routes/loadRouteDetail';

/** The data is null when the route does not exist. */
export function useRouteQuery(routeId: string): UseQueryResult<Route | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['route', routeId],
    queryFn: () => findRoute(database, routeId),
  });
}

export function useRouteDetailQuery(
  routeId: string,
): UseQueryResult<RouteDetail | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['routeDetail', routeId],
    queryFn: () => loadRouteDetail(database, routeId),
  });
}
