import type { LatLng } from '../geometry/types';
import { isPathPoint } from './routePath';
import type { DraftPoint, RouteGeometry } from './types';

// Each edit keeps the identity of the points that it does not change, so their pins do not re-render.

/** Replaces the point that has the id of `point`. A new point is inserted at `insertionIndex`. */
export function upsertPoint(
  { points, loop }: RouteGeometry,
  point: DraftPoint,
  insertionIndex: number = points.length,
): RouteGeometry {
  const existingIndex = points.findIndex(({ id }) => id === point.id);
  const nextPoints = [...points];
  if (existingIndex === -1) {
    nextPoints.splice(insertionIndex, 0, point);
  } else {
    nextPoints[existingIndex] = point;
  }
  return { points: nextPoints, loop };
}

export function removePoint(
  { points, loop }: RouteGeometry,
  pointId: string,
): RouteGeometry {
  return { points: points.filter(({ id }) => id !== pointId), loop };
}

/** Clears `elevationM`, which was measured at the previous position. */
export function relocatePoint(
  point: DraftPoint,
  { lat, lng }: LatLng,
): DraftPoint {
  return { ...point, lat, lng, elevationM: null };
}

export function movePoint(
  { points, loop }: RouteGeometry,
  pointId: string,
  position: LatLng,
): RouteGeometry {
  return {
    points: points.map(point =>
      point.id === pointId ? relocatePoint(point, position) : point,
    ),
    loop,
  };
}

export function reorderPoint(
  route: RouteGeometry,
  fromIndex: number,
  toIndex: number,
): RouteGeometry {
  const point = route.points[fromIndex];
  return upsertPoint(removePoint(route, point.id), point, toIndex);
}

/** A loop keeps its start and changes only its direction. */
export function reverseRoute({ points, loop }: RouteGeometry): RouteGeometry {
  const fixedCount = loop ? points.findIndex(isPathPoint) + 1 : 0;
  return {
    points: [
      ...points.slice(0, fixedCount),
      ...points.slice(fixedCount).reverse(),
    ],
    loop,
  };
}

export function toggleLoop({ points, loop }: RouteGeometry): RouteGeometry {
  return { points, loop: !loop };
}
