import { computeDistanceM } from '../geometry/distance';
import type { Movement } from './movement';
import { findLocationIndex } from './pathLocations';
import { findDueMarkers, findDueTurns } from './prompts';
import { findReachedPointIndexes } from './reachedPoints';
import {
  addSplit,
  completeTiming,
  startTiming,
  type ProgressSample,
  type RouteTiming,
} from './routeTiming';
import {
  MAX_PROGRESS_JUMP_M,
  REACH_RADIUS_M,
  START_ZONE_LENGTH_M,
} from './thresholds';
import type { GuidanceEvent, GuidanceFix, GuidancePlan } from './types';

/** What has been reached, announced and timed since the path was joined or guidance restarted. */
export interface Attempt {
  join: ProgressSample;
  /** The first indexes in the plan's `path`, `turns` and `markerPasses` that are still to come. */
  nextPointIndex: number;
  nextTurnIndex: number;
  nextMarkerIndex: number;
  lastCheckpoint: { pointIndex: number; movingTimeS: number } | null;
  /** Moving time at which the end was reached. */
  finishTimeS: number | null;
  timing: RouteTiming;
}

export interface AttemptUpdate {
  attempt: Attempt;
  events: GuidanceEvent[];
}

export function startAttempt(join: ProgressSample): Attempt {
  return {
    join,
    nextPointIndex: 0,
    nextTurnIndex: 0,
    nextMarkerIndex: 0,
    lastCheckpoint: null,
    finishTimeS: null,
    timing: startTiming(join),
  };
}

/** Makes everything after `progressDistanceM` upcoming again, except announced checkpoints. */
export function rewindAttempt(
  plan: GuidancePlan,
  attempt: Attempt,
  progressDistanceM: number,
): Attempt {
  const firstOpenIndex = (attempt.lastCheckpoint?.pointIndex ?? -1) + 1;
  const pointIndex = findLocationIndex(plan.path, progressDistanceM);
  return {
    ...attempt,
    nextPointIndex: Math.min(
      attempt.nextPointIndex,
      Math.max(pointIndex, firstOpenIndex),
    ),
    nextTurnIndex: findLocationIndex(plan.turns, progressDistanceM),
    nextMarkerIndex: findLocationIndex(plan.markerPasses, progressDistanceM),
  };
}

function isTooShortToFinish(
  plan: GuidancePlan,
  { join }: Attempt,
  fix: GuidanceFix,
): boolean {
  const recordedDistanceM = fix.recordedDistanceM - join.recordedDistanceM;
  return plan.endsNearStart && recordedDistanceM < plan.lengthM / 2;
}

/** True when the athlete has used a later part of the path only to get to its start. */
export function hasArrivedAtStart(
  plan: GuidancePlan,
  attempt: Attempt,
  progressDistanceM: number,
  movement: Movement,
): boolean {
  const { join, nextPointIndex } = attempt;
  const { fix } = movement;
  const recordedDistanceM = fix.recordedDistanceM - join.recordedDistanceM;
  if (
    join.progressDistanceM >= START_ZONE_LENGTH_M &&
    (progressDistanceM < START_ZONE_LENGTH_M ||
      recordedDistanceM < progressDistanceM / 2) &&
    computeDistanceM(fix, plan.path[0].point) <= REACH_RADIUS_M
  ) {
    return true;
  }
  return (
    progressDistanceM > recordedDistanceM + MAX_PROGRESS_JUMP_M &&
    isTooShortToFinish(plan, attempt, fix) &&
    findReachedPointIndexes(
      plan,
      nextPointIndex,
      progressDistanceM,
      movement,
    ).includes(plan.path.length - 1)
  );
}

function finishAttempt(
  plan: GuidancePlan,
  attempt: Attempt,
  fix: GuidanceFix,
): Attempt {
  return {
    ...attempt,
    nextPointIndex: plan.path.length,
    finishTimeS: fix.movingTimeS,
    timing: completeTiming(plan, attempt.timing, fix),
  };
}

function reachCheckpoint(
  plan: GuidancePlan,
  attempt: Attempt,
  pointIndex: number,
  { movingTimeS }: GuidanceFix,
): Attempt {
  return {
    ...attempt,
    nextPointIndex: pointIndex + 1,
    lastCheckpoint: { pointIndex, movingTimeS },
    timing:
      pointIndex === 0
        ? attempt.timing
        : addSplit(attempt.timing, plan.path[pointIndex], movingTimeS),
  };
}

export function reachPoints(
  plan: GuidancePlan,
  previous: Attempt,
  progressDistanceM: number,
  movement: Movement,
): AttemptUpdate {
  const { fix } = movement;
  const reachedIndexes = findReachedPointIndexes(
    plan,
    previous.nextPointIndex,
    progressDistanceM,
    movement,
  );
  const events: GuidanceEvent[] = [];
  let attempt = previous;
  for (const pointIndex of reachedIndexes) {
    const { point } = plan.path[pointIndex];
    if (pointIndex === plan.path.length - 1) {
      if (!isTooShortToFinish(plan, attempt, fix)) {
        attempt = finishAttempt(plan, attempt, fix);
        events.push({ type: 'finish' });
      }
    } else if (point.kind === 'checkpoint') {
      attempt = reachCheckpoint(plan, attempt, pointIndex, fix);
      events.push({ type: 'checkpoint', point });
    } else {
      attempt = { ...attempt, nextPointIndex: pointIndex + 1 };
    }
  }
  return { attempt, events };
}

export function announcePrompts(
  plan: GuidancePlan,
  previous: Attempt,
  progressDistanceM: number,
  fix: GuidanceFix,
): AttemptUpdate {
  const { nextTurnIndex, nextMarkerIndex } = previous;
  const events: GuidanceEvent[] = [];
  let attempt = previous;

  const dueTurns = findDueTurns(plan, nextTurnIndex, progressDistanceM, fix);
  if (dueTurns !== null) {
    const { startIndex, endIndex } = dueTurns;
    events.push({
      type: 'turn',
      turns: plan.turns.slice(startIndex, endIndex),
    });
    attempt = { ...attempt, nextTurnIndex: endIndex };
  }

  const dueMarkers = findDueMarkers(plan, nextMarkerIndex, progressDistanceM);
  if (dueMarkers !== null) {
    const { startIndex, endIndex } = dueMarkers;
    for (const { point } of plan.markerPasses.slice(startIndex, endIndex)) {
      events.push({ type: 'marker', point });
    }
    attempt = { ...attempt, nextMarkerIndex: endIndex };
  }
  return { attempt, events };
}
