import { findLocationIndex } from './pathLocations';
import {
  startTiming,
  type ProgressSample,
  type RouteTiming,
} from './routeTiming';
import type { GuidanceEvent, GuidanceFix, GuidancePlan } from './types';

/** What has been reached, announced and timed since the path was joined or guidance restarted. */
export interface Attempt {
  join: ProgressSample;
  /** The first indexes in the plan's `path`, `turns` and `markerPasses` that are still to come. */
  nextPointIndex: number;
  nextTurnIndex: number;
  nextMarkerIndex: number;
  /** Includes skipped points. Unlike `nextPointIndex`, it never decreases. */
  reachedPointCount: number;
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
    reachedPointCount: 0,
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

/** A path that ends near its start cannot be finished with under half its length recorded. */
export function isTooShortToFinish(
  plan: GuidancePlan,
  { join }: Attempt,
  fix: GuidanceFix,
): boolean {
  const recordedDistanceM = fix.recordedDistanceM - join.recordedDistanceM;
  return plan.endsNearStart && recordedDistanceM < plan.lengthM / 2;
}
