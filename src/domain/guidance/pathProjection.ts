import { RADIANS_PER_DEGREE, wrapAngleDeg } from '../geometry/angles';
import {
  getMetersPerLngDegree,
  METERS_PER_DEGREE,
} from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import { findLocationIndex, hasLength } from './pathLocations';
import type { PathLocation, PlannedPoint } from './types';

/** Below 1, because the plane around a position overstates the distance to a remote segment. */
const SKIP_RATIO = 0.8;

/** A small radius skips most of the path, so the nearest point is searched from the inside out. */
const SEARCH_RADII_M = [100, 400, 1600, Infinity];

/** The point of one path segment that is nearest to a position. */
export interface PathProjection extends PathLocation {
  crossTrackDistanceM: number;
  segmentBearingDeg: number;
}

export interface ProjectionLimits {
  fromDistanceM: number;
  toDistanceM: number;
  maxCrossTrackDistanceM: number;
}

/** Works in a plane around `position`, so the result is exact near it on a route of any size. */
function projectOnSegment(
  start: PlannedPoint,
  end: PlannedPoint,
  position: LatLng,
  metersPerLngDegree: number,
  { fromDistanceM, toDistanceM }: ProjectionLimits,
): PathProjection {
  const { lat, lng } = start.point;
  const segmentEastM = wrapAngleDeg(end.point.lng - lng) * metersPerLngDegree;
  const segmentNorthM = (end.point.lat - lat) * METERS_PER_DEGREE;
  const eastM = wrapAngleDeg(position.lng - lng) * metersPerLngDegree;
  const northM = (position.lat - lat) * METERS_PER_DEGREE;

  const lengthM = end.pathDistanceM - start.pathDistanceM;
  const unclampedFraction =
    (eastM * segmentEastM + northM * segmentNorthM) /
    (segmentEastM * segmentEastM + segmentNorthM * segmentNorthM);
  const pathDistanceM = Math.min(
    Math.max(
      start.pathDistanceM + unclampedFraction * lengthM,
      start.pathDistanceM,
      fromDistanceM,
    ),
    end.pathDistanceM,
    toDistanceM,
  );
  const fraction = (pathDistanceM - start.pathDistanceM) / lengthM;
  const crossEastM = eastM - fraction * segmentEastM;
  const crossNorthM = northM - fraction * segmentNorthM;
  return {
    pathDistanceM,
    crossTrackDistanceM: Math.sqrt(
      crossEastM * crossEastM + crossNorthM * crossNorthM,
    ),
    segmentBearingDeg:
      Math.atan2(segmentEastM, segmentNorthM) / RADIANS_PER_DEGREE,
  };
}

/** Returns the projection on each segment that is within `limits`, in path order. */
export function projectOnPath(
  path: readonly PlannedPoint[],
  position: LatLng,
  limits: ProjectionLimits,
): PathProjection[] {
  const projections: PathProjection[] = [];
  const metersPerLngDegree = getMetersPerLngDegree(position.lat);
  let endIndex = findLocationIndex(path, limits.fromDistanceM, 1);
  while (
    endIndex < path.length &&
    path[endIndex - 1].pathDistanceM <= limits.toDistanceM
  ) {
    const start = path[endIndex - 1];
    const end = path[endIndex];
    endIndex += 1;
    if (!hasLength(start, end)) {
      continue;
    }
    const projection = projectOnSegment(
      start,
      end,
      position,
      metersPerLngDegree,
      limits,
    );
    const excessDistanceM =
      projection.crossTrackDistanceM - limits.maxCrossTrackDistanceM;
    if (excessDistanceM <= 0) {
      projections.push(projection);
    } else {
      // The path needs at least `excessDistanceM` to come within range, so that part is skipped.
      const resumeDistanceM = end.pathDistanceM + excessDistanceM * SKIP_RATIO;
      endIndex = findLocationIndex(path, resumeDistanceM, endIndex);
    }
  }
  return projections;
}

export function projectOnWholePath(
  path: readonly PlannedPoint[],
  position: LatLng,
  maxCrossTrackDistanceM: number,
): PathProjection[] {
  return projectOnPath(path, position, {
    fromDistanceM: 0,
    toDistanceM: Infinity,
    maxCrossTrackDistanceM,
  });
}

/** Returns the earliest of the `projections` with the lowest cost, or null when there is none. */
export function findBestProjection(
  projections: readonly PathProjection[],
  computeCost: (projection: PathProjection) => number,
): PathProjection | null {
  let bestProjection: PathProjection | null = null;
  let lowestCost = Infinity;
  for (const projection of projections) {
    const cost = computeCost(projection);
    if (cost < lowestCost) {
      bestProjection = projection;
      lowestCost = cost;
    }
  }
  return bestProjection;
}

/** Returns null for a path without length. */
export function findNearestProjection(
  path: readonly PlannedPoint[],
  position: LatLng,
): PathProjection | null {
  for (const radiusM of SEARCH_RADII_M) {
    const nearestProjection = findBestProjection(
      projectOnWholePath(path, position, radiusM),
      projection => projection.crossTrackDistanceM,
    );
    if (nearestProjection !== null) {
      return nearestProjection;
    }
  }
  return null;
}
