import type { Movement } from './movement';
import { projectOnWholePath } from './pathProjection';
import type { ProgressTracking } from './progressTracking';
import { FIX_TIMEOUT_S, OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidancePlan } from './types';

const OFF_ROUTE_DELAY_S = 10;

/** Consecutive fixes away from the path. */
export interface Deviation {
  durationS: number;
  isOffRoute: boolean;
}

/** For a fix without a match. Returns null while the athlete is near any part of the path. */
export function advanceDeviation(
  { path }: GuidancePlan,
  deviation: Deviation | null,
  { status, candidate }: ProgressTracking,
  { fix, stepDurationS }: Movement,
): Deviation | null {
  // A candidate exists exactly when the path is within `ON_ROUTE_DISTANCE_M`.
  if (status === 'notJoined' || candidate !== null) {
    return null;
  }
  if (deviation?.isOffRoute) {
    return deviation;
  }
  if (projectOnWholePath(path, fix, OFF_ROUTE_DISTANCE_M).length > 0) {
    return null;
  }
  const durationS =
    deviation === null || stepDurationS > FIX_TIMEOUT_S
      ? 0
      : deviation.durationS + stepDurationS;
  return { durationS, isOffRoute: durationS >= OFF_ROUTE_DELAY_S };
}
