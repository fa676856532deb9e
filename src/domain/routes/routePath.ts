import { computeLineLengthM } from '../geometry/distance';
import type { DraftPoint, RouteGeometry } from './types';

export function isPathPoint({ kind }: DraftPoint): boolean {
  return kind !== 'marker';
}

/** The checkpoints and waypoints in order. A loop repeats its first point at the end. */
export function getPathLine({ points, loop }: RouteGeometry): DraftPoint[] {
  const pathPoints = points.filter(isPathPoint);
  return loop && pathPoints.length > 1
    ? [...pathPoints, pathPoints[0]]
    : pathPoints;
}

export function computeRouteDistanceM(route: RouteGeometry): number {
  return computeLineLengthM(getPathLine(route));
}
