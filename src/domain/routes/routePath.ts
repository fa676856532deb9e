import { computeLineLengthM } from '../geometry/distance';
import type { DraftPoint, RouteGeometry } from './types';

type PointWithKind = Pick<DraftPoint, 'kind'>;

export function isMarker({ kind }: PointWithKind): boolean {
  return kind === 'marker';
}

export function isPathPoint({ kind }: PointWithKind): boolean {
  return kind !== 'marker';
}

/** The checkpoints and waypoints in order. A loop repeats its first point at the end. */
export function getPathLine<Point extends PointWithKind>({
  points,
  loop,
}: {
  points: readonly Point[];
  loop: boolean;
}): Point[] {
  const pathPoints = points.filter(isPathPoint);
  return loop && pathPoints.length > 1
    ? [...pathPoints, pathPoints[0]]
    : pathPoints;
}

export function computeRouteDistanceM(route: RouteGeometry): number {
  return computeLineLengthM(getPathLine(route));
}
