import type { Attempt } from './attempt';
import type { Movement } from './movement';
import type { Deviation } from './offRoute';
import {
  INITIAL_PROGRESS_TRACKING,
  type ProgressTracking,
} from './progressTracking';

/** Plain JSON whose size is bounded by the route, so that it can be stored while recording. */
export interface GuidanceState {
  /** Null until the first fix. */
  movement: Movement | null;
  tracking: ProgressTracking;
  deviation: Deviation | null;
  /** Null until the path is joined. */
  attempt: Attempt | null;
  /** The furthest attempt that began at the start and was ended by a restart of guidance. */
  abandonedAttempt: Attempt | null;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  movement: null,
  tracking: INITIAL_PROGRESS_TRACKING,
  deviation: null,
  attempt: null,
  abandonedAttempt: null,
};

export function isFinished({ attempt }: GuidanceState): boolean {
  return attempt !== null && attempt.finishTimeS !== null;
}

export function isOffRoute({ deviation }: GuidanceState): boolean {
  return deviation !== null && deviation.isOffRoute;
}

/** The attempt that reached the most points, so that turning home early keeps its splits. */
export function selectFurthestAttempt({
  attempt,
  abandonedAttempt,
}: GuidanceState): Attempt | null {
  const abandonedPointCount = abandonedAttempt?.reachedPointCount ?? 0;
  return abandonedPointCount > (attempt?.reachedPointCount ?? 0)
    ? abandonedAttempt
    : attempt;
}
