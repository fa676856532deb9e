import { computeDistanceM } from '../geometry/distance';
import {
  computeCoveredDistanceM,
  isTooShortToFinish,
  type Attempt,
} from './attempt';
import type { Movement } from './movement';
import { findReachedPointIndexes } from './reachedPoints';
import {
  MAX_PROGRESS_JUMP_M,
  REACH_RADIUS_M,
  START_ZONE_LENGTH_M,
} from './thresholds';
import type { GuidancePlan } from './types';

/** The path was joined later on, and followed back to its start or to the end of a lap. */
function hasReachedStartAfterLateJoin(
  { path }: GuidancePlan,
  { join }: Attempt,
  progressDistanceM: number,
  { fix }: Movement,
): boolean {
  const recordedDistanceM = fix.recordedDistanceM - join.recordedDistanceM;
  return (
    join.progressDistanceM >= START_ZONE_LENGTH_M &&
    (progressDistanceM < START_ZONE_LENGTH_M ||
      recordedDistanceM < progressDistanceM / 2) &&
    computeDistanceM(fix, path[0].point) <= REACH_RADIUS_M
  );
}

function hasReachedEndTooSoon(
  plan: GuidancePlan,
  attempt: Attempt,
  progressDistanceM: number,
  movement: Movement,
): boolean {
  const { fix } = movement;
  const coveredDistanceM = computeCoveredDistanceM(plan, attempt, fix);
  // The end of a very short path is within reach from its start, which must not restart it.
  const hasOmittedPart =
    progressDistanceM > coveredDistanceM + MAX_PROGRESS_JUMP_M;
  return (
    hasOmittedPart &&
    isTooShortToFinish(plan, attempt, fix) &&
    findReachedPointIndexes(
      plan,
      attempt.nextPointIndex,
      progressDistanceM,
      movement,
    ).includes(plan.path.length - 1)
  );
}

/** True when the athlete has used a later part of the path only to get to its start. */
export function hasArrivedAtStart(
  plan: GuidancePlan,
  attempt: Attempt,
  progressDistanceM: number,
  movement: Movement,
): boolean {
  return (
    hasReachedStartAfterLateJoin(plan, attempt, progressDistanceM, movement) ||
    hasReachedEndTooSoon(plan, attempt, progressDistanceM, movement)
  );
}
