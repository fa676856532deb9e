import type { LatLng } from '../geometry/types';
import {
  findNearestProjection,
  projectOnWholePath,
  type PathProjection,
} from './pathProjection';
import type { PlannedPoint } from './types';

/** Another lap or the return leg passes a marker when it is at most this much farther from it. */
const PASS_TOLERANCE_M = 25;

/** Projections closer than this along the path belong to one pass. */
const MIN_PASS_SPACING_M = 200;

/** Returns the nearest point of `path` for each time that it passes `marker`. */
export function findMarkerPasses(
  path: readonly PlannedPoint[],
  marker: LatLng,
): PathProjection[] {
  const nearestProjection = findNearestProjection(path, marker);
  if (nearestProjection === null) {
    return [];
  }
  const maxDistanceM = nearestProjection.crossTrackDistanceM + PASS_TOLERANCE_M;
  const passes: PathProjection[] = [];
  for (const projection of projectOnWholePath(path, marker, maxDistanceM)) {
    const lastPass = passes.at(-1);
    if (
      lastPass === undefined ||
      projection.pathDistanceM - lastPass.pathDistanceM > MIN_PASS_SPACING_M
    ) {
      passes.push(projection);
    } else if (isClearlyNearer(projection, lastPass)) {
      passes[passes.length - 1] = projection;
    }
  }
  return passes;
}

/** The 1 m margin keeps the earlier of two overlapping legs despite rounding error. */
function isClearlyNearer(
  projection: PathProjection,
  other: PathProjection,
): boolean {
  return projection.crossTrackDistanceM < other.crossTrackDistanceM - 1;
}
