import { computeCourseAlignment, type Movement } from './movement';
import {
  findBestProjection,
  projectOnWholePath,
  type PathProjection,
} from './pathProjection';
import { ON_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidancePlan, PathLocation } from './types';

/** A course error over 120°. A smaller one fits, so that a side approach suits both directions. */
const OPPOSING_ALIGNMENT = -0.5;

/** Cost of each meter between the current progress and a match. */
const AHEAD_WEIGHT = 0.05;
const BEHIND_WEIGHT = 0.2;

/** Consecutive matches this close along the path, plus the step, are the same candidate. */
const CONTINUITY_DISTANCE_M = 50;

/** A match outside the matching window, which later fixes have yet to confirm. */
export interface RejoinCandidate extends PathLocation {
  /** Path distance covered since the candidate's first fix. Negative against the path. */
  followedDistanceM: number;
  fixCount: number;
  courseAlignment: number;
}

export function isCourseFitting(courseAlignment: number): boolean {
  return courseAlignment > OPPOSING_ALIGNMENT;
}

/** Returns the one of `projections` that is nearest along the path, preferably ahead. */
export function findNearestLeg(
  projections: readonly PathProjection[],
  progressDistanceM: number,
): PathProjection | null {
  return findBestProjection(
    projections,
    ({ pathDistanceM, crossTrackDistanceM }) => {
      const jumpDistanceM = pathDistanceM - progressDistanceM;
      const weight = jumpDistanceM < 0 ? BEHIND_WEIGHT : AHEAD_WEIGHT;
      return crossTrackDistanceM + weight * Math.abs(jumpDistanceM);
    },
  );
}

/** Searches the whole path, preferring the nearest match ahead with a fitting course. */
export function findRejoinCandidate(
  plan: GuidancePlan,
  progressDistanceM: number,
  previous: RejoinCandidate | null,
  movement: Movement,
): RejoinCandidate | null {
  const projections = projectOnWholePath(
    plan.path,
    movement.fix,
    ON_ROUTE_DISTANCE_M,
  );
  const fittingProjections = projections.filter(projection =>
    isCourseFitting(computeCourseAlignment(movement, projection)),
  );
  const match = findNearestLeg(
    fittingProjections.length > 0 ? fittingProjections : projections,
    progressDistanceM,
  );
  if (match === null) {
    return null;
  }

  const { pathDistanceM } = match;
  const courseAlignment = computeCourseAlignment(movement, match);
  const maxAdvanceM = CONTINUITY_DISTANCE_M + movement.stepDistanceM;
  if (
    previous === null ||
    Math.abs(pathDistanceM - previous.pathDistanceM) > maxAdvanceM
  ) {
    return {
      pathDistanceM,
      followedDistanceM: 0,
      fixCount: 1,
      courseAlignment,
    };
  }
  return {
    pathDistanceM,
    followedDistanceM:
      previous.followedDistanceM + pathDistanceM - previous.pathDistanceM,
    fixCount: previous.fixCount + 1,
    courseAlignment,
  };
}
