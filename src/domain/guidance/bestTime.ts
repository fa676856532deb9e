import type { ProgressProfile } from '../sessions/types';
import type { GuidanceState } from './guidanceState';
import { computeRouteTimeS, isTimedFromStart } from './routeTiming';
import type { GuidancePlan } from './types';

/** `fraction` 0 is the start of the path and 1 is its end. */
export function interpolateProfileTimeS(
  profile: ProgressProfile,
  fraction: number,
): number {
  const stepOffset = fraction * (profile.length - 1);
  const index = Math.min(Math.floor(stepOffset), profile.length - 2);
  return (
    profile[index] +
    (profile[index + 1] - profile[index]) * (stepOffset - index)
  );
}

/**
 * Whole seconds behind `bestProfile` at the current progress; negative when ahead. Null without
 * a best time, before the start and in an attempt that is Partial. Constant after the finish.
 */
export function selectTimeBehindBestS(
  plan: GuidancePlan,
  { movement, tracking, attempt }: GuidanceState,
  bestProfile: ProgressProfile | null,
): number | null {
  if (bestProfile === null || bestProfile.length < 2 || plan.lengthM === 0) {
    return null;
  }
  if (
    movement === null ||
    attempt === null ||
    !isTimedFromStart(attempt.timing)
  ) {
    return null;
  }
  const movingTimeS = attempt.finishTimeS ?? movement.fix.movingTimeS;
  const bestTimeS = interpolateProfileTimeS(
    bestProfile,
    tracking.progressDistanceM / plan.lengthM,
  );
  return computeRouteTimeS(attempt.timing, movingTimeS) - Math.round(bestTimeS);
}

/** A first finish has no best time to beat, and an equal time does not beat it. */
export function isNewBest(
  routeDurationS: number | null,
  bestProfile: ProgressProfile | null,
): boolean {
  const bestDurationS = bestProfile?.at(-1);
  return (
    routeDurationS !== null &&
    bestDurationS !== undefined &&
    routeDurationS < bestDurationS
  );
}
