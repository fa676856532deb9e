import type { ComparedSession } from '../../domain/sessions/comparison';
import {
  getStartTime,
  MAX_YEARLESS_SPAN_DAYS,
} from '../../domain/sessions/sessionTimes';
import {
  countCalendarDays,
  getWallClockDate,
} from '../../domain/units/localTime';
import { formatLocalTime } from '../../i18n/dateFormats';

/** The day and month, followed by the year and the start time where `sessions` need them. */
export function formatSessionDate(
  sessions: readonly ComparedSession[],
  index: number,
): string[] {
  const startTimes = sessions.map(({ session }) => getStartTime(session));
  const pairDayCounts = startTimes.flatMap((first, firstIndex) =>
    startTimes
      .slice(firstIndex + 1)
      .map(second => Math.abs(countCalendarDays(first, second))),
  );
  const startTime = startTimes[index];
  const parts = [formatLocalTime(startTime, 'dayMonth')];
  if (Math.max(...pairDayCounts) > MAX_YEARLESS_SPAN_DAYS) {
    parts.push(String(getWallClockDate(startTime).getUTCFullYear()));
  }
  if (pairDayCounts.includes(0)) {
    parts.push(formatLocalTime(startTime, 'time'));
  }
  return parts;
}
