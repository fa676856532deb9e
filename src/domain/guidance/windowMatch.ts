import { computeCourseAlignment, type Movement } from './movement';
import {
  findBestProjection,
  projectOnPath,
  type PathProjection,
  type ProjectionLimits,
} from './pathProjection';
import { OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidancePlan } from './types';

const WINDOW_BEHIND_M = 50;
const WINDOW_AHEAD_M = 100;
const PROGRESS_ERROR_WEIGHT = 0.2;
const COURSE_ERROR_WEIGHT_M = 10;

/** The part around the expected progress is searched first, since a good match there always wins. */
const INNER_WINDOW_RADIUS_M = 30;
const MIN_OUTER_COST = PROGRESS_ERROR_WEIGHT * INNER_WINDOW_RADIUS_M;

export function getMatchingWindow(
  progressDistanceM: number,
  { stepDistanceM }: Movement,
): ProjectionLimits {
  return {
    fromDistanceM: progressDistanceM - WINDOW_BEHIND_M,
    toDistanceM: progressDistanceM + WINDOW_AHEAD_M + 2 * stepDistanceM,
    maxCrossTrackDistanceM: OFF_ROUTE_DISTANCE_M,
  };
}

/** `direction` is 1 for an athlete who follows the path, and -1 for one who moves against it. */
function createMatchCost(
  expectedDistanceM: number,
  direction: 1 | -1,
  movement: Movement,
): (projection: PathProjection) => number {
  return projection =>
    projection.crossTrackDistanceM +
    PROGRESS_ERROR_WEIGHT *
      Math.abs(projection.pathDistanceM - expectedDistanceM) +
    COURSE_ERROR_WEIGHT_M *
      (1 - direction * computeCourseAlignment(movement, projection));
}

/** Matches the fix to the part of the path around `progressDistanceM`. */
export function findWindowMatch(
  plan: GuidancePlan,
  progressDistanceM: number,
  movement: Movement,
): PathProjection | null {
  const expectedDistanceM = progressDistanceM + movement.stepDistanceM;
  const computeCost = createMatchCost(expectedDistanceM, 1, movement);
  const findMatch = (limits: ProjectionLimits): PathProjection | null =>
    findBestProjection(
      projectOnPath(plan.path, movement.fix, limits),
      computeCost,
    );

  const innerMatch = findMatch({
    fromDistanceM: expectedDistanceM - INNER_WINDOW_RADIUS_M,
    toDistanceM: expectedDistanceM + INNER_WINDOW_RADIUS_M,
    maxCrossTrackDistanceM: OFF_ROUTE_DISTANCE_M,
  });
  return innerMatch !== null && computeCost(innerMatch) < MIN_OUTER_COST
    ? innerMatch
    : findMatch(getMatchingWindow(progressDistanceM, movement));
}

/** Matches the fix as a step from `pathDistanceM` against the path's direction. */
export function findBackwardMatch(
  plan: GuidancePlan,
  pathDistanceM: number,
  movement: Movement,
): PathProjection | null {
  const expectedDistanceM = pathDistanceM - movement.stepDistanceM;
  const window = getMatchingWindow(expectedDistanceM, movement);
  return findBestProjection(
    projectOnPath(plan.path, movement.fix, window),
    createMatchCost(expectedDistanceM, -1, movement),
  );
}
