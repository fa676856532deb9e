import { wrapAngleDeg } from '../geometry/angles';
import {
  computePlanarOffset,
  getMetersPerLngDegree,
  interpolatePosition,
  METERS_PER_DEGREE,
} from '../geometry/positions';
import type { LatLng, PlanarOffset } from '../geometry/types';
import { MAX_ROUTE_POINT_COUNT } from '../routes/types';
import type { PointContent } from './types';

const END_POINT_COUNT = 2;
const MAX_INNER_POINT_COUNT = MAX_ROUTE_POINT_COUNT - END_POINT_COUNT;

export interface RoutePart {
  /** At least two points. */
  path: PointContent[];
  markers: PointContent[];
}

interface LocatedPoint {
  point: PointContent;
  /** Fractional for a marker: 2.5 is halfway between the path's points 2 and 3. */
  pathIndex: number;
}

interface Leg extends PlanarOffset {
  start: LatLng;
  metersPerLngDegree: number;
}

/** `pointCount` includes markers. */
export function countRouteParts(pointCount: number): number {
  return Math.max(
    1,
    Math.ceil((pointCount - END_POINT_COUNT) / MAX_INNER_POINT_COUNT),
  );
}

/** Divides the points evenly among parts that fit a route. A marker goes to the nearest part. */
export function splitRoute({ path, markers }: RoutePart): RoutePart[] {
  const partCount = countRouteParts(path.length + markers.length);
  if (partCount === 1) {
    return [{ path, markers }];
  }
  const innerPoints = locateInnerPoints({ path, markers });
  const groupSize = innerPoints.length / partCount;
  const groups = Array.from({ length: partCount }, (_, index) =>
    innerPoints.slice(
      Math.round(index * groupSize),
      Math.round((index + 1) * groupSize),
    ),
  );
  const boundaryIndexes = [
    0,
    ...groups.slice(1).map(group => group[0].pathIndex),
    path.length - 1,
  ];
  return groups.map((group, index) =>
    buildPart(path, group, boundaryIndexes[index], boundaryIndexes[index + 1]),
  );
}

/** Every point but the path's two ends, in the order in which they are passed. */
function locateInnerPoints({ path, markers }: RoutePart): LocatedPoint[] {
  const legs = path.slice(0, -1).map((start, index) => ({
    start,
    metersPerLngDegree: getMetersPerLngDegree(start.lat),
    ...computePlanarOffset(start, path[index + 1]),
  }));
  return [
    ...path.map((point, pathIndex) => ({ point, pathIndex })).slice(1, -1),
    ...markers.map(point => ({
      point,
      pathIndex: findNearestPathIndex(legs, point),
    })),
  ].sort((first, second) => first.pathIndex - second.pathIndex);
}

function findNearestPathIndex(legs: Leg[], { lat, lng }: LatLng): number {
  let nearestPathIndex = 0;
  let nearestDistanceM = Infinity;
  legs.forEach(({ start, metersPerLngDegree, eastM, northM }, legIndex) => {
    const offsetEastM = wrapAngleDeg(lng - start.lng) * metersPerLngDegree;
    const offsetNorthM = (lat - start.lat) * METERS_PER_DEGREE;
    const projection =
      (offsetEastM * eastM + offsetNorthM * northM) /
      (eastM * eastM + northM * northM || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const distanceM = Math.hypot(
      offsetEastM - fraction * eastM,
      offsetNorthM - fraction * northM,
    );
    if (distanceM < nearestDistanceM) {
      nearestPathIndex = legIndex + fraction;
      nearestDistanceM = distanceM;
    }
  });
  return nearestPathIndex;
}

function buildPart(
  path: PointContent[],
  group: LocatedPoint[],
  startIndex: number,
  endIndex: number,
): RoutePart {
  return {
    path: [
      getPathPoint(path, startIndex),
      ...path.slice(Math.floor(startIndex) + 1, Math.ceil(endIndex)),
      getPathPoint(path, endIndex),
    ],
    markers: group
      .map(({ point }) => point)
      .filter(point => point.kind === 'marker'),
  };
}

function getPathPoint(path: PointContent[], pathIndex: number): PointContent {
  const from = path[Math.floor(pathIndex)];
  const to = path[Math.ceil(pathIndex)];
  const nearestPoint = path[Math.round(pathIndex)];
  return { ...nearestPoint, ...interpolatePosition(from, to, pathIndex % 1) };
}
