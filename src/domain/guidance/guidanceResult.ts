import type { Session } from '../sessions/types';
import { selectFurthestAttempt, type GuidanceState } from './guidanceState';
import { computeRouteTimeS, isTimedFromStart } from './routeTiming';
import type { GuidancePlan } from './types';

export type GuidanceResult = Pick<
  Session,
  'pointsReached' | 'routeDurationS' | 'checkpointSplits' | 'progressProfile'
>;

/** The session's route figures if it ended now. */
export function selectGuidanceResult(
  plan: GuidancePlan,
  state: GuidanceState,
): GuidanceResult {
  const attempt = selectFurthestAttempt(state);
  const partialResult: GuidanceResult = {
    pointsReached: Math.min(
      attempt?.reachedPointCount ?? 0,
      plan.pathPointCount,
    ),
    routeDurationS: null,
    checkpointSplits: attempt?.timing.checkpointSplits ?? [],
    progressProfile: [],
  };
  if (
    attempt === null ||
    attempt.finishTimeS === null ||
    !isTimedFromStart(attempt.timing)
  ) {
    return partialResult;
  }
  // The profile ends exactly at `routeDurationS`, which is rounded to whole seconds.
  const routeDurationS = computeRouteTimeS(attempt.timing, attempt.finishTimeS);
  const innerTimesS = attempt.timing.progressProfile
    .slice(1, -1)
    .map(timeS => Math.min(timeS, routeDurationS));
  return {
    ...partialResult,
    routeDurationS,
    progressProfile: [0, ...innerTimesS, routeDurationS],
  };
}
