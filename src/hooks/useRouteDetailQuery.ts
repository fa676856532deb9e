import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import {
  loadRouteDetail,
  type RouteDetail,
} from '../lib/routes/loadRouteDetail';

export function useRouteDetailQuery(
  routeId: string,
): UseQueryResult<RouteDetail | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['routeDetail', routeId],
    queryFn: () => loadRouteDetail(database, routeId),
  });
}
