import { isPathPoint } from './routePath';
import type { RouteGeometry } from './types';

/** How a point is drawn and titled, on the phone and on the watch. */
export type PointRole =
  | { type: 'start' | 'finish' | 'waypoint' | 'marker' }
  | { type: 'checkpoint'; checkpointNumber: number };

/**
 * Returns one role for each of `points`. The path's first point is the start and, unless the
 * route is a loop, its last point is the finish. Checkpoints between them are numbered from 1.
 */
export function assignPointRoles({ points, loop }: RouteGeometry): PointRole[] {
  const pathPoints = points.filter(isPathPoint);
  const startPoint = pathPoints.at(0);
  const finishPoint = loop ? undefined : pathPoints.at(-1);
  let checkpointCount = 0;

  return points.map(point => {
    if (point === startPoint) {
      return { type: 'start' };
    }
    if (point === finishPoint) {
      return { type: 'finish' };
    }
    if (point.kind !== 'checkpoint') {
      return { type: point.kind };
    }
    checkpointCount += 1;
    return { type: 'checkpoint', checkpointNumber: checkpointCount };
  });
}
