import { computeDistanceM } from '../geometry/distance';
import {
  rewindAttempt,
  startAttempt,
  type Attempt,
  type AttemptUpdate,
} from './attempt';
import {
  isFinished,
  isOffRoute,
  selectFurthestAttempt,
  type GuidanceState,
} from './guidanceState';
import { advanceMovement, type Movement } from './movement';
import { advanceDeviation } from './offRoute';
import {
  advanceTracking,
  isMovingBackward,
  startTracking,
  type ProgressTracking,
} from './progressTracking';
import { announcePrompts } from './prompts';
import { reachPoints } from './reachedPoints';
import {
  advanceTiming,
  computePlausibleProgressM,
  createProgressSample,
} from './routeTiming';
import { hasArrivedAtStart } from './startArrival';
import {
  MAX_PROGRESS_JUMP_M,
  REACH_RADIUS_M,
  START_ZONE_LENGTH_M,
} from './thresholds';
import type { GuidanceEvent, GuidanceFix, GuidancePlan } from './types';

export interface GuidanceStep {
  state: GuidanceState;
  events: GuidanceEvent[];
}

/** A path without length has no line to follow or leave. Its route time counts from Start. */
function guideToSinglePoint(
  { path }: GuidancePlan,
  state: GuidanceState,
  movement: Movement,
): GuidanceStep {
  if (computeDistanceM(movement.fix, path[0].point) > REACH_RADIUS_M) {
    return { state: { ...state, movement }, events: [] };
  }
  const attempt: Attempt = {
    ...startAttempt({
      progressDistanceM: 0,
      movingTimeS: 0,
      recordedDistanceM: 0,
    }),
    nextPointIndex: path.length,
    reachedPointCount: path.length,
    finishTimeS: movement.fix.movingTimeS,
  };
  return {
    state: { ...state, movement, attempt },
    events: [{ type: 'finish' }],
  };
}

/** Starts the attempt at the first match, or else brings it to the new progress. */
function moveAttempt(
  plan: GuidancePlan,
  previous: GuidanceState,
  { progressDistanceM, isWrongWay }: ProgressTracking,
  fix: GuidanceFix,
): Attempt {
  const sample = createProgressSample(progressDistanceM, fix);
  if (previous.attempt === null) {
    return startAttempt(sample);
  }
  const hasJumpedBack =
    previous.tracking.progressDistanceM - progressDistanceM >
    MAX_PROGRESS_JUMP_M;
  // A jump back corrects an earlier jump, so only what remains of that one counts as a skip.
  const timing = hasJumpedBack
    ? { ...previous.attempt.timing, hasSkipped: false }
    : previous.attempt.timing;
  const attempt = {
    ...previous.attempt,
    timing: advanceTiming(plan, timing, sample),
  };
  return isWrongWay || hasJumpedBack
    ? rewindAttempt(plan, attempt, progressDistanceM)
    : attempt;
}

function advanceAttempt(
  plan: GuidancePlan,
  attempt: Attempt,
  tracking: ProgressTracking,
  movement: Movement,
): AttemptUpdate {
  if (tracking.isWrongWay) {
    return { attempt, events: [] };
  }
  const { progressDistanceM } = tracking;
  const reached = reachPoints(plan, attempt, progressDistanceM, movement);
  if (reached.attempt.finishTimeS !== null || isMovingBackward(tracking)) {
    return reached;
  }
  const announced = announcePrompts(
    plan,
    reached.attempt,
    progressDistanceM,
    movement.fix,
  );
  return {
    attempt: announced.attempt,
    events: [...reached.events, ...announced.events],
  };
}

function restartGuidance(
  plan: GuidancePlan,
  state: GuidanceState,
  { join }: Attempt,
  movement: Movement,
): GuidanceStep {
  const abandonedAttempt =
    join.progressDistanceM < START_ZONE_LENGTH_M
      ? selectFurthestAttempt(state)
      : state.abandonedAttempt;
  const tracking = startTracking(0, movement);
  const { attempt, events } = advanceAttempt(
    plan,
    startAttempt(createProgressSample(0, movement.fix)),
    tracking,
    movement,
  );
  return {
    state: { movement, tracking, deviation: null, attempt, abandonedAttempt },
    events,
  };
}

function guideAlongPath(
  plan: GuidancePlan,
  state: GuidanceState,
  movement: Movement,
): GuidanceStep {
  const plausibleProgressM = state.attempt
    ? computePlausibleProgressM(
        state.attempt.timing,
        state.tracking.progressDistanceM,
        movement.fix,
      )
    : 0;
  const tracking = advanceTracking(
    plan,
    state.tracking,
    movement,
    isOffRoute(state),
    plausibleProgressM,
  );
  if (tracking.status !== 'matched') {
    const deviation = advanceDeviation(
      plan,
      state.deviation,
      tracking,
      movement,
    );
    return { state: { ...state, movement, tracking, deviation }, events: [] };
  }
  const movedAttempt = moveAttempt(plan, state, tracking, movement.fix);
  if (
    hasArrivedAtStart(plan, movedAttempt, tracking.progressDistanceM, movement)
  ) {
    return restartGuidance(plan, state, movedAttempt, movement);
  }
  const { attempt, events } = advanceAttempt(
    plan,
    movedAttempt,
    tracking,
    movement,
  );
  return {
    state: {
      movement,
      tracking:
        attempt.finishTimeS === null
          ? tracking
          : startTracking(plan.lengthM, movement),
      deviation: null,
      attempt,
      abandonedAttempt: state.abandonedAttempt,
    },
    events,
  };
}

function listWarningEvents(
  previous: GuidanceState,
  next: GuidanceState,
): GuidanceEvent[] {
  const events: GuidanceEvent[] = [];
  if (isOffRoute(next) !== isOffRoute(previous)) {
    events.push({ type: isOffRoute(next) ? 'offRoute' : 'onRoute' });
  }
  if (next.tracking.isWrongWay && !previous.tracking.isWrongWay) {
    events.push({ type: 'wrongWay' });
  }
  return events;
}

/**
 * Advances guidance by one accepted fix. Time is only `fix.movingTimeS`, so a pause or the
 * downtime after a crash needs no call.
 */
export function reduceGuidanceState(
  plan: GuidancePlan,
  state: GuidanceState,
  fix: GuidanceFix,
): GuidanceStep {
  const movement = advanceMovement(state.movement, fix);
  if (isFinished(state)) {
    return { state: { ...state, movement }, events: [] };
  }
  if (plan.lengthM === 0) {
    return guideToSinglePoint(plan, state, movement);
  }
  const step = guideAlongPath(plan, state, movement);
  return {
    state: step.state,
    events: [...listWarningEvents(state, step.state), ...step.events],
  };
}
