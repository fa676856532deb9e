import type { Movement } from './movement';
import { projectOnWholePath } from './pathProjection';
import {
  FIX_TIMEOUT_S,
  OFF_ROUTE_DISTANCE_M,
  ON_ROUTE_DISTANCE_M,
} from './thresholds';
import type { GuidancePlan } from './types';

const OFF_ROUTE_DELAY_S = 10;

/** Consecutive fixes away from the path. */
export interface Deviation {
  durationS: number;
  isOffRoute: boolean;
}

/** Returns null while the athlete is near any part of the path. */
export function advanceDeviation(
  plan: GuidancePlan,
  deviation: Deviation | null,
  { fix, stepDurationS }: Movement,
): Deviation | null {
  const maxDistanceM = deviation?.isOffRoute
    ? ON_ROUTE_DISTANCE_M
    : OFF_ROUTE_DISTANCE_M;
  if (projectOnWholePath(plan.path, fix, maxDistanceM).length > 0) {
    return null;
  }
  if (deviation?.isOffRoute) {
    return deviation;
  }
  const durationS =
    deviation === null || stepDurationS >= FIX_TIMEOUT_S
      ? 0
      : deviation.durationS + stepDurationS;
  return { durationS, isOffRoute: durationS >= OFF_ROUTE_DELAY_S };
}
