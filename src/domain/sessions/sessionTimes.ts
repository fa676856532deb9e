import type { LocalTime } from '../units/localTime';
import type { Session } from './types';

/** Between dates further apart than this, the day and month do not imply the year. */
export const MAX_YEARLESS_SPAN_DAYS = 180;

export function getStartTime({
  startAt,
  utcOffsetMinutes,
}: Pick<Session, 'startAt' | 'utcOffsetMinutes'>): LocalTime {
  return { timestamp: startAt, utcOffsetMinutes };
}

export function getEndTime({ endAt, utcOffsetMinutes }: Session): LocalTime {
  return { timestamp: endAt, utcOffsetMinutes };
}
