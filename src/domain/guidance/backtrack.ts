import type { Movement } from './movement';
import { findLocationIndex } from './pathLocations';
import type { PathProjection } from './pathProjection';
import { REVERSAL_DISTANCE_M } from './thresholds';
import type { GuidancePlan, PathLocation } from './types';
import { findBackwardMatch } from './windowMatch';

/** Differences in cross-track distance that decide for the backward or the forward match. */
const BACKWARD_MARGIN_M = 25;
const FORWARD_MARGIN_M = 10;

/** A backtrack that is still undecided after this distance runs along a return leg. */
const MAX_BACKTRACK_DISTANCE_M = 150;

/**
 * The latest fixes, matched against the path's direction. It is kept beside the progress, because
 * near a hairpin the progress follows the adjacent leg forward while the athlete goes back.
 */
export interface Backtrack extends PathLocation {
  /** Path distance covered backward. */
  distanceM: number;
  /** True when it explains the fixes better than moving forward does. */
  isLikely: boolean;
}

/** Turning back either lowers the progress, or moves it past a turn onto the adjacent leg. */
function canBeginBacktrack(
  { turns }: GuidancePlan,
  fromDistanceM: number,
  toDistanceM: number,
): boolean {
  const nextTurn = turns.at(findLocationIndex(turns, fromDistanceM));
  return (
    toDistanceM < fromDistanceM ||
    toDistanceM >= (nextTurn?.pathDistanceM ?? Infinity)
  );
}

/** `progressDistanceM` is that of the previous fix, and `match` is the new progress. */
export function advanceBacktrack(
  plan: GuidancePlan,
  previous: Backtrack | null,
  progressDistanceM: number,
  match: PathProjection,
  movement: Movement,
): Backtrack | null {
  if (
    previous === null &&
    !canBeginBacktrack(plan, progressDistanceM, match.pathDistanceM)
  ) {
    return null;
  }
  const fromDistanceM = previous?.pathDistanceM ?? progressDistanceM;
  const previousDistanceM = previous?.distanceM ?? 0;
  const backwardMatch = findBackwardMatch(plan, fromDistanceM, movement);
  if (backwardMatch === null) {
    return null;
  }
  const { pathDistanceM, crossTrackDistanceM } = backwardMatch;
  // More than the step is a change between adjacent legs, not movement.
  const distanceM =
    previousDistanceM +
    Math.min(fromDistanceM - pathDistanceM, movement.stepDistanceM);
  const marginM = match.crossTrackDistanceM - crossTrackDistanceM;
  if (
    distanceM <= 0 ||
    marginM < -FORWARD_MARGIN_M ||
    previousDistanceM > MAX_BACKTRACK_DISTANCE_M
  ) {
    return null;
  }
  const lostProgressM = pathDistanceM + distanceM - match.pathDistanceM;
  const isLikely =
    distanceM >= REVERSAL_DISTANCE_M &&
    (lostProgressM >= REVERSAL_DISTANCE_M || marginM >= BACKWARD_MARGIN_M);
  return { pathDistanceM, distanceM, isLikely };
}
