import type { LocalTime } from '../units/localTime';
import type { Session } from './types';

export function getStartTime({
  startAt,
  utcOffsetMinutes,
}: Pick<Session, 'startAt' | 'utcOffsetMinutes'>): LocalTime {
  return { timestamp: startAt, utcOffsetMinutes };
}

export function getEndTime({ endAt, utcOffsetMinutes }: Session): LocalTime {
  return { timestamp: endAt, utcOffsetMinutes };
}
