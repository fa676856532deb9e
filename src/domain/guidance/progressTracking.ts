import { findAlternativeLegs } from './alternativeLegs';
import { advanceBacktrack, type Backtrack } from './backtrack';
import type { Movement } from './movement';
import type { PathProjection } from './pathProjection';
import {
  findNearestLeg,
  findRejoinCandidate,
  isCourseFitting,
  type RejoinCandidate,
} from './rejoinCandidate';
import {
  MAX_PROGRESS_JUMP_M,
  ON_ROUTE_DISTANCE_M,
  REACH_RADIUS_M,
  REVERSAL_DISTANCE_M,
  START_ZONE_LENGTH_M,
} from './thresholds';
import type { GuidancePlan } from './types';
import { findWindowMatch } from './windowMatch';

const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_DISTANCE_M = 25;

/** A course within about 25° of the path. At a larger angle the athlete is crossing it. */
const PARALLEL_ALIGNMENT = 0.9;

/** The path is not first joined in its last meters, where it would finish at once. */
const END_ZONE_LENGTH_M = 50;

/** As long as a warning "within 100 m" allows, to tolerate a few steps back. */
const TURN_BACK_DISTANCE_M = 75;

export interface ProgressTracking {
  /** `unmatched`: the path was joined, but the latest fix is outside the matching window. */
  status: 'notJoined' | 'matched' | 'unmatched';
  progressDistanceM: number;
  /** `recordedDistanceM` of the latest matched fix. */
  matchRecordedDistanceM: number;
  isWrongWay: boolean;
  backtrack: Backtrack | null;
  candidate: RejoinCandidate | null;
}

export const INITIAL_PROGRESS_TRACKING: ProgressTracking = {
  status: 'notJoined',
  progressDistanceM: 0,
  matchRecordedDistanceM: 0,
  isWrongWay: false,
  backtrack: null,
  candidate: null,
};

export function startTracking(
  progressDistanceM: number,
  { fix }: Movement,
): ProgressTracking {
  return {
    status: 'matched',
    progressDistanceM,
    matchRecordedDistanceM: fix.recordedDistanceM,
    isWrongWay: false,
    backtrack: null,
    candidate: null,
  };
}

/** The backtrack's distance is capped, so that `REVERSAL_DISTANCE_M` forward always shows. */
function trackWrongWay(
  pathDistanceM: number,
  backwardDistanceM: number,
  movement: Movement,
): ProgressTracking {
  const distanceM = Math.min(backwardDistanceM, TURN_BACK_DISTANCE_M);
  return {
    ...startTracking(pathDistanceM, movement),
    isWrongWay: true,
    backtrack: { pathDistanceM, distanceM, isLikely: true },
  };
}

export function isMovingBackward({ backtrack }: ProgressTracking): boolean {
  return backtrack !== null && backtrack.isLikely;
}

function isNearCheckpoint(plan: GuidancePlan, pathDistanceM: number): boolean {
  return plan.listedPoints.some(
    listedPoint =>
      listedPoint.role.type !== 'marker' &&
      Math.abs(listedPoint.pathDistanceM - pathDistanceM) <= REACH_RADIUS_M,
  );
}

/** An unexpected candidate must be followed for a while, so that crossing the path is not a join. */
function isJoinConfirmed(
  plan: GuidancePlan,
  tracking: ProgressTracking,
  candidate: RejoinCandidate,
  movement: Movement,
): boolean {
  if (candidate.fixCount < CONFIRMATION_FIX_COUNT) {
    return false;
  }
  const isFollowed =
    Math.abs(candidate.followedDistanceM) >= CONFIRMATION_DISTANCE_M &&
    Math.abs(candidate.courseAlignment) >= PARALLEL_ALIGNMENT;
  if (tracking.status === 'notJoined') {
    return (
      (isFollowed || movement.courseDeg === null) &&
      candidate.pathDistanceM < plan.lengthM - END_ZONE_LENGTH_M
    );
  }
  const jumpDistanceM = candidate.pathDistanceM - tracking.progressDistanceM;
  const detourDistanceM =
    movement.fix.recordedDistanceM - tracking.matchRecordedDistanceM;
  const isExpected =
    isCourseFitting(candidate.courseAlignment) &&
    jumpDistanceM > 0 &&
    (jumpDistanceM <= detourDistanceM + MAX_PROGRESS_JUMP_M ||
      isNearCheckpoint(plan, candidate.pathDistanceM));
  return isFollowed || isExpected;
}

function trackWithoutMatch(
  plan: GuidancePlan,
  tracking: ProgressTracking,
  movement: Movement,
): ProgressTracking {
  const candidate = findRejoinCandidate(
    plan,
    tracking.progressDistanceM,
    tracking.candidate,
    movement,
  );
  if (
    candidate !== null &&
    isJoinConfirmed(plan, tracking, candidate, movement)
  ) {
    return candidate.followedDistanceM <= -CONFIRMATION_DISTANCE_M
      ? trackWrongWay(candidate.pathDistanceM, TURN_BACK_DISTANCE_M, movement)
      : startTracking(candidate.pathDistanceM, movement);
  }
  const status = tracking.status === 'notJoined' ? 'notJoined' : 'unmatched';
  return { ...tracking, status, candidate };
}

function hasTurnedBack(
  { distanceM, isLikely }: Backtrack,
  wasWrongWay: boolean,
): boolean {
  return wasWrongWay
    ? distanceM > TURN_BACK_DISTANCE_M - REVERSAL_DISTANCE_M
    : isLikely && distanceM >= TURN_BACK_DISTANCE_M;
}

/** An athlete who has turned back moves to a leg that runs their way, or else goes the wrong way. */
function trackMatch(
  plan: GuidancePlan,
  previous: ProgressTracking,
  match: PathProjection,
  movement: Movement,
  plausibleProgressM: number,
): ProgressTracking {
  const tracking = startTracking(match.pathDistanceM, movement);
  const backtrack = advanceBacktrack(
    plan,
    previous.backtrack,
    previous.progressDistanceM,
    match,
    movement,
  );
  if (backtrack === null) {
    return tracking;
  }
  if (!hasTurnedBack(backtrack, previous.isWrongWay)) {
    return previous.isWrongWay ? tracking : { ...tracking, backtrack };
  }
  const { pathDistanceM, distanceM } = backtrack;
  const legs = findAlternativeLegs(plan, pathDistanceM, movement);
  const leg = findNearestLeg(legs, plausibleProgressM);
  if (leg === null) {
    return trackWrongWay(pathDistanceM, distanceM, movement);
  }
  // Turning back within the start zone is a walk to the start, not an early return.
  return pathDistanceM + distanceM < START_ZONE_LENGTH_M
    ? { ...tracking, backtrack }
    : startTracking(leg.pathDistanceM, movement);
}

/** `plausibleProgressM` selects among several legs, so that turning back undoes a wrong jump. */
export function advanceTracking(
  plan: GuidancePlan,
  tracking: ProgressTracking,
  movement: Movement,
  isOffRoute: boolean,
  plausibleProgressM: number,
): ProgressTracking {
  const match = findWindowMatch(plan, tracking.progressDistanceM, movement);
  const isJoining = isOffRoute || tracking.status === 'notJoined';
  return match === null ||
    (isJoining && match.crossTrackDistanceM > ON_ROUTE_DISTANCE_M)
    ? trackWithoutMatch(plan, tracking, movement)
    : trackMatch(plan, tracking, match, movement, plausibleProgressM);
}
