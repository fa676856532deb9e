import { interpolatePosition } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import type { PathLocation, PlannedPoint } from './types';

/** Points closer than this are identical, and the segment between them has no bearing. */
const MIN_SEGMENT_LENGTH_M = 0.001;

export function hasLength(start: PathLocation, end: PathLocation): boolean {
  return end.pathDistanceM - start.pathDistanceM >= MIN_SEGMENT_LENGTH_M;
}

export function comparePathLocations(
  first: PathLocation,
  second: PathLocation,
): number {
  return first.pathDistanceM - second.pathDistanceM;
}

/** The first index from `startIndex` on whose location is at or after `pathDistanceM`, else the count. */
export function findLocationIndex(
  locations: readonly PathLocation[],
  pathDistanceM: number,
  startIndex = 0,
): number {
  let lowIndex = startIndex;
  let highIndex = locations.length;
  // The second condition ends the binary search at once in the usual case, `startIndex` itself.
  while (
    lowIndex < highIndex &&
    locations[lowIndex].pathDistanceM < pathDistanceM
  ) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (locations[middleIndex].pathDistanceM < pathDistanceM) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** `pathDistanceM` must not exceed the length of `path`. */
export function getPathPosition(
  path: readonly PlannedPoint[],
  pathDistanceM: number,
): LatLng {
  const endIndex = findLocationIndex(path, pathDistanceM);
  const end = path[endIndex];
  if (endIndex === 0) {
    return end.point;
  }
  const start = path[endIndex - 1];
  const fraction =
    (pathDistanceM - start.pathDistanceM) /
    (end.pathDistanceM - start.pathDistanceM);
  return interpolatePosition(start.point, end.point, fraction);
}
