import { EARTH_RADIUS_M } from '../geometry/distance';
import type { LatLng } from '../geometry/types';
import { planPath } from '../guidance/guidancePlan';
import {
  comparePathLocations,
  findLocationIndex,
  getPathPosition,
} from '../guidance/pathLocations';
import {
  findBestProjection,
  projectOnWholePath,
} from '../guidance/pathProjection';
import type { PlannedPoint } from '../guidance/types';
import { isMarker, isPathPoint } from '../routes/routePath';
import { MAX_ROUTE_POINT_COUNT, type DraftPoint } from '../routes/types';
import type { Steps } from '../steps/steps';

const END_POINT_COUNT = 2;
const MAX_INNER_POINT_COUNT = MAX_ROUTE_POINT_COUNT - END_POINT_COUNT;

/** A search with a small radius skips most of the path, so the radius doubles until it matches. */
const MIN_SEARCH_RADIUS_M = 100;

interface RoutePart {
  /** At least two points. */
  path: DraftPoint[];
  markers: DraftPoint[];
}

type LocatedPoint = Pick<PlannedPoint, 'point' | 'pathDistanceM'>;

/** `pointCount` includes markers. */
export function countRouteParts(pointCount: number): number {
  return Math.max(
    1,
    Math.ceil((pointCount - END_POINT_COUNT) / MAX_INNER_POINT_COUNT),
  );
}

/** Divides the points evenly among parts that fit a route. A marker goes to the nearest part. */
export function* splitRoute(
  whole: RoutePart,
  createId: () => string,
): Steps<RoutePart[]> {
  const partCount = countRouteParts(whole.path.length + whole.markers.length);
  if (partCount === 1) {
    return [whole];
  }
  const path = planPath({ points: whole.path, loop: false });
  const groups = divideEvenly(
    yield* locateInnerPoints(path, whole.markers),
    partCount,
  );
  const boundaries: LocatedPoint[] = [
    path[0],
    ...groups.slice(1).map(group => group[0]),
    path[path.length - 1],
  ];

  return groups.map((group, index) => {
    const [start, end] = boundaries.slice(index, index + 2);
    const points = group.map(({ point }) => point);
    return {
      path: [
        { ...getBoundaryPoint(path, start), id: createId() },
        ...points.filter(point => isPathPoint(point) && point !== start.point),
        { ...getBoundaryPoint(path, end), id: createId() },
      ],
      markers: points.filter(isMarker),
    };
  });
}

/** Every point but the path's two ends, in the order in which they are passed. */
function* locateInnerPoints(
  path: readonly PlannedPoint[],
  markers: DraftPoint[],
): Steps<LocatedPoint[]> {
  const locatedMarkers: LocatedPoint[] = [];
  for (const point of markers) {
    const pathDistanceM = findNearestPathDistanceM(path, point);
    locatedMarkers.push({ point, pathDistanceM });
    yield;
  }
  return [...path.slice(1, -1), ...locatedMarkers].sort(comparePathLocations);
}

function findNearestPathDistanceM(
  path: readonly PlannedPoint[],
  position: LatLng,
): number {
  for (
    let radiusM = MIN_SEARCH_RADIUS_M;
    radiusM < EARTH_RADIUS_M;
    radiusM *= 2
  ) {
    const nearestProjection = findBestProjection(
      projectOnWholePath(path, position, radiusM),
      projection => projection.crossTrackDistanceM,
    );
    if (nearestProjection !== null) {
      return nearestProjection.pathDistanceM;
    }
  }
  return 0;
}

function divideEvenly<Item>(items: Item[], groupCount: number): Item[][] {
  const groupSize = items.length / groupCount;
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(
      Math.round(index * groupSize),
      Math.round((index + 1) * groupSize),
    ),
  );
}

/** A boundary at a marker becomes a new point on the line beside it. */
function getBoundaryPoint(
  path: readonly PlannedPoint[],
  { point, pathDistanceM }: LocatedPoint,
): DraftPoint {
  if (isPathPoint(point)) {
    return point;
  }
  const nextPoint = path[findLocationIndex(path, pathDistanceM)].point;
  const { lat, lng } = getPathPosition(path, pathDistanceM);
  return { ...nextPoint, lat, lng };
}
