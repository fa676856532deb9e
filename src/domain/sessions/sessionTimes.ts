import { countCalendarDays, type LocalTime } from '../units/localTime';
import type { Session } from './types';

/** Between dates further apart than this, the day and month do not imply the year. */
export const MAX_YEARLESS_SPAN_DAYS = 180;

type SessionStart = Pick<Session, 'startAt' | 'utcOffsetMinutes'>;

export function getStartTime({
  startAt,
  utcOffsetMinutes,
}: SessionStart): LocalTime {
  return { timestamp: startAt, utcOffsetMinutes };
}

export function getEndTime({ endAt, utcOffsetMinutes }: Session): LocalTime {
  return { timestamp: endAt, utcOffsetMinutes };
}

export function isYearImplied(
  time: LocalTime,
  currentTime: LocalTime,
): boolean {
  return countCalendarDays(time, currentTime) <= MAX_YEARLESS_SPAN_DAYS;
}

/** `sessions` must be sorted by start time. */
export function hasSameDayNeighbor(
  sessions: readonly SessionStart[],
  index: number,
): boolean {
  const startTime = getStartTime(sessions[index]);
  const sameDaySessions = sessions
    .slice(Math.max(0, index - 1), index + 2)
    .filter(
      session => countCalendarDays(startTime, getStartTime(session)) === 0,
    );
  return sameDaySessions.length > 1;
}
