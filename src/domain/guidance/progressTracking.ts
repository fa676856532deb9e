import type { Movement } from './movement';
import {
  findRejoinCandidate,
  isCourseFitting,
  type RejoinCandidate,
} from './rejoinCandidate';
import {
  MAX_PROGRESS_JUMP_M,
  ON_ROUTE_DISTANCE_M,
  REACH_RADIUS_M,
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

/** Progress must change by this much before it counts as a change of direction. */
const REVERSAL_DISTANCE_M = 15;

/** Backward distances. They are as long as "within 100 m" allows, to tolerate a few steps back. */
const LEG_CHANGE_DISTANCE_M = 70;
const WRONG_WAY_DISTANCE_M = 80;

export interface ProgressTracking {
  /** `unmatched`: the path was joined, but the latest fix is outside the matching window. */
  status: 'notJoined' | 'matched' | 'unmatched';
  progressDistanceM: number;
  /** `recordedDistanceM` of the latest matched fix. */
  matchRecordedDistanceM: number;
  isWrongWay: boolean;
  /** The highest progress since the direction last changed, or the lowest while `isWrongWay`. */
  extremeDistanceM: number;
  candidate: RejoinCandidate | null;
}

export const INITIAL_PROGRESS_TRACKING: ProgressTracking = {
  status: 'notJoined',
  progressDistanceM: 0,
  matchRecordedDistanceM: 0,
  isWrongWay: false,
  extremeDistanceM: 0,
  candidate: null,
};

export function startTracking(
  progressDistanceM: number,
  { fix }: Movement,
  isWrongWay = false,
): ProgressTracking {
  return {
    status: 'matched',
    progressDistanceM,
    matchRecordedDistanceM: fix.recordedDistanceM,
    isWrongWay,
    extremeDistanceM: progressDistanceM,
    candidate: null,
  };
}

export function isMovingBackward(tracking: ProgressTracking): boolean {
  return (
    tracking.isWrongWay ||
    tracking.extremeDistanceM - tracking.progressDistanceM >=
      REVERSAL_DISTANCE_M
  );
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
    const isWrongWay = candidate.followedDistanceM <= -CONFIRMATION_DISTANCE_M;
    return startTracking(candidate.pathDistanceM, movement, isWrongWay);
  }
  const status = tracking.status === 'notJoined' ? 'notJoined' : 'unmatched';
  return { ...tracking, status, candidate };
}

/** Moves to a leg that runs in the athlete's direction, or else detects the wrong way. */
function trackBackwardMovement(
  plan: GuidancePlan,
  tracking: ProgressTracking,
  movement: Movement,
): ProgressTracking {
  const { progressDistanceM, extremeDistanceM, isWrongWay } = tracking;
  const backwardDistanceM = extremeDistanceM - progressDistanceM;
  const candidate = findRejoinCandidate(
    plan,
    extremeDistanceM,
    tracking.candidate,
    movement,
  );
  // Moving backward within the start zone is a walk to the start, not an early return.
  const hasTurnedBack =
    extremeDistanceM >= START_ZONE_LENGTH_M &&
    (isWrongWay || backwardDistanceM >= LEG_CHANGE_DISTANCE_M);
  if (
    hasTurnedBack &&
    candidate !== null &&
    candidate.followedDistanceM >= CONFIRMATION_DISTANCE_M
  ) {
    return startTracking(candidate.pathDistanceM, movement);
  }
  const hasLegInCourse =
    candidate !== null &&
    (candidate.followedDistanceM > 0 ||
      candidate.courseAlignment >= PARALLEL_ALIGNMENT);
  return backwardDistanceM >= WRONG_WAY_DISTANCE_M && !hasLegInCourse
    ? startTracking(progressDistanceM, movement, true)
    : { ...tracking, candidate };
}

function trackMatch(
  plan: GuidancePlan,
  previous: ProgressTracking,
  progressDistanceM: number,
  movement: Movement,
): ProgressTracking {
  const { isWrongWay, extremeDistanceM } = previous;
  if (
    isWrongWay &&
    progressDistanceM - extremeDistanceM >= REVERSAL_DISTANCE_M
  ) {
    return startTracking(progressDistanceM, movement);
  }
  const tracking: ProgressTracking = {
    status: 'matched',
    progressDistanceM,
    matchRecordedDistanceM: movement.fix.recordedDistanceM,
    isWrongWay,
    extremeDistanceM: isWrongWay
      ? Math.min(extremeDistanceM, progressDistanceM)
      : Math.max(extremeDistanceM, progressDistanceM),
    candidate: isMovingBackward(previous) ? previous.candidate : null,
  };
  return isMovingBackward(tracking)
    ? trackBackwardMovement(plan, tracking, movement)
    : tracking;
}

export function advanceTracking(
  plan: GuidancePlan,
  tracking: ProgressTracking,
  movement: Movement,
  isOffRoute: boolean,
): ProgressTracking {
  const match = findWindowMatch(plan, tracking.progressDistanceM, movement);
  const isJoining = isOffRoute || tracking.status === 'notJoined';
  return match === null ||
    (isJoining && match.crossTrackDistanceM > ON_ROUTE_DISTANCE_M)
    ? trackWithoutMatch(plan, tracking, movement)
    : trackMatch(plan, tracking, match.pathDistanceM, movement);
}
