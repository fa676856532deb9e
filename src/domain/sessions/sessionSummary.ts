import type { Session } from './types';

export const MIN_COMPARED_SESSION_COUNT = 2;
export const MAX_COMPARED_SESSION_COUNT = 4;

/** What a list shows of a session. */
export type SessionSummary = Pick<
  Session,
  | 'id'
  | 'startAt'
  | 'utcOffsetMinutes'
  | 'movingDurationS'
  | 'routeDurationS'
  | 'distanceM'
  | 'avgHr'
>;
