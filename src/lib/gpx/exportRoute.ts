import { buildGpxFileName } from '../../domain/gpx/gpxFileName';
import { writeRouteGpx } from '../../domain/gpx/writeRouteGpx';
import type { Route } from '../../domain/routes/types';
import type { ShareOutcome } from '../../services/ShareSheet';
import { getDeviceLocalTime } from '../getDeviceLocalTime';
import type { PhoneRuntime } from '../phoneRuntime';
import { shareGpxFile } from './shareGpxFile';

/** Opens the share sheet on the planned route. The file name has today's date. */
export function exportRoute(
  runtime: PhoneRuntime,
  route: Route,
): Promise<ShareOutcome> {
  const fileName = buildGpxFileName(
    route.name,
    getDeviceLocalTime(runtime.clock),
  );
  return shareGpxFile(runtime, fileName, [writeRouteGpx(route)]);
}
