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

/** The distance recorded since the join. GPS drift inflates it, so the path ahead of the join caps it. */
export function computeCoveredDistanceM(
  { lengthM }: GuidancePlan,
  { join, timing }: Attempt,
  fix: GuidanceFix,
): number {
  return Math.min(
    fix.recordedDistanceM - join.recordedDistanceM,
    lengthM - timing.lowestDistanceM,
  );
}

/** A path that ends near its start cannot be finished with under half its length covered. */
export function isTooShortToFinish(
  plan: GuidancePlan,
  attempt: Attempt,
  fix: GuidanceFix,
): boolean {
  return (
    plan.endsNearStart &&
    computeCoveredDistanceM(plan, attempt, fix) < plan.lengthM / 2
  );
}
