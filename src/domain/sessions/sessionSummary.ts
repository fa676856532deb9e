import type { Session } from './types';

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
