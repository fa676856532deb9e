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

/** Matches the fix to the part of the path around `progressDistanceM`. */
export function findWindowMatch(
  plan: GuidancePlan,
  progressDistanceM: number,
  movement: Movement,
): PathProjection | null {
  const window = getMatchingWindow(progressDistanceM, movement);
  const expectedDistanceM = progressDistanceM + movement.stepDistanceM;
  return findBestProjection(
    projectOnPath(plan.path, movement.fix, window),
    projection =>
      projection.crossTrackDistanceM +
      PROGRESS_ERROR_WEIGHT *
        Math.abs(projection.pathDistanceM - expectedDistanceM) +
      COURSE_ERROR_WEIGHT_M *
        (1 - computeCourseAlignment(movement, projection)),
  );
}
