import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { convertRouteSource } from '../../domain/routeConversion/convertRouteSource';
import type {
  RouteConversion,
  RouteSource,
} from '../../domain/routeConversion/types';
import { runStepsInSlices } from '../../lib/tasks/runStepsInSlices';

/**
 * Undefined while the conversion runs. `source` is too large for a query key, so it must not
 * change while the caller is mounted.
 */
export function useRouteConversion(
  source: RouteSource,
  lineIndex: number,
): RouteConversion | undefined {
  const { createId } = useRuntime();
  const callerId = useId();
  return useQuery({
    queryKey: ['routeConversion', callerId, lineIndex],
    queryFn: ({ signal }) =>
      runStepsInSlices(convertRouteSource(source, createId, lineIndex), signal),
    staleTime: 'static',
    throwOnError: true,
  }).data;
}
