import { computeDistanceM } from '../geometry/distance';
import {
  announcePrompts,
  hasArrivedAtStart,
  reachPoints,
  rewindAttempt,
  startAttempt,
  type Attempt,
} from './attempt';
import { isFinished, isOffRoute, type GuidanceState } from './guidanceState';
import { advanceMovement, type Movement } from './movement';
import { advanceDeviation } from './offRoute';
import {
  advanceTracking,
  isMovingBackward,
  startTracking,
  type ProgressTracking,
} from './progressTracking';
import { advanceTiming, createProgressSample } from './routeTiming';
import { MAX_PROGRESS_JUMP_M, REACH_RADIUS_M } from './thresholds';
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
  const attempt = {
    ...previous.attempt,
    timing: advanceTiming(plan, previous.attempt.timing, sample),
  };
  const hasJumpedBack =
    previous.tracking.progressDistanceM - progressDistanceM >
    MAX_PROGRESS_JUMP_M;
  return isWrongWay || hasJumpedBack
    ? rewindAttempt(plan, attempt, progressDistanceM)
    : attempt;
}

function guideOnPath(
  plan: GuidancePlan,
  attempt: Attempt,
  tracking: ProgressTracking,
  movement: Movement,
): GuidanceStep {
  const state = { movement, tracking, deviation: null, attempt };
  if (tracking.isWrongWay) {
    return { state, events: [] };
  }
  const { progressDistanceM } = tracking;
  const reached = reachPoints(plan, attempt, progressDistanceM, movement);
  state.attempt = reached.attempt;
  if (isFinished(state)) {
    state.tracking = startTracking(plan.lengthM, movement);
    return { state, events: reached.events };
  }
  if (isMovingBackward(tracking)) {
    return { state, events: reached.events };
  }
  const announced = announcePrompts(
    plan,
    reached.attempt,
    progressDistanceM,
    movement.fix,
  );
  state.attempt = announced.attempt;
  return { state, events: [...reached.events, ...announced.events] };
}

function guideAlongPath(
  plan: GuidancePlan,
  state: GuidanceState,
  movement: Movement,
): GuidanceStep {
  const tracking = advanceTracking(plan, state.tracking, movement);
  if (tracking.status !== 'matched') {
    const deviation =
      tracking.status === 'notJoined'
        ? null
        : advanceDeviation(plan, state.deviation, movement);
    return { state: { ...state, movement, tracking, deviation }, events: [] };
  }
  const attempt = moveAttempt(plan, state, tracking, movement.fix);
  if (hasArrivedAtStart(plan, attempt, tracking.progressDistanceM, movement)) {
    const newAttempt = startAttempt(createProgressSample(0, movement.fix));
    return guideOnPath(plan, newAttempt, startTracking(0, movement), movement);
  }
  return guideOnPath(plan, attempt, tracking, movement);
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
