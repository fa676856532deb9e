import { MAX_ROUTE_NAME_LENGTH, type Route } from '../../domain/routes/types';
import { countCodePoints, truncateText } from '../../domain/text/unicodeText';
import type { PhoneRuntime } from '../phoneRuntime';
import { saveNewRoutes } from './saveRoute';

/** Copies the plan without its sessions. The name is shortened as needed to end in `nameSuffix`. */
export async function duplicateRoute(
  runtime: PhoneRuntime,
  route: Route,
  nameSuffix: string,
): Promise<Route> {
  const baseName = truncateText(
    route.name,
    MAX_ROUTE_NAME_LENGTH - countCodePoints(nameSuffix),
  );
  const [copy] = await saveNewRoutes(runtime, [
    {
      ...route,
      name: baseName.trimEnd() + nameSuffix,
      points: route.points.map(point => ({ ...point, id: runtime.createId() })),
    },
  ]);
  return copy;
}
