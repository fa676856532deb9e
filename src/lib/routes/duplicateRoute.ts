import { appendNameSuffix } from '../../domain/routeConversion/routeNames';
import type { Route } from '../../domain/routes/types';
import type { PhoneRuntime } from '../phoneRuntime';
import { saveNewRoutes } from './saveRoute';

/** Copies the plan without its sessions. The name is shortened as needed to end in `nameSuffix`. */
export async function duplicateRoute(
  runtime: PhoneRuntime,
  route: Route,
  nameSuffix: string,
): Promise<Route> {
  const [copy] = await saveNewRoutes(runtime, [
    {
      ...route,
      name: appendNameSuffix(route.name, nameSuffix),
      points: route.points.map(point => ({ ...point, id: runtime.createId() })),
    },
  ]);
  return copy;
}
