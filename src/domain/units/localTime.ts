const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** An instant, and the UTC offset in which it is displayed. */
export interface LocalTime {
  timestamp: string;
  utcOffsetMinutes: number;
}

/** Returns a Date whose UTC fields are the wall clock fields of the local time. */
export function getWallClockDate({
  timestamp,
  utcOffsetMinutes,
}: LocalTime): Date {
  return new Date(Date.parse(timestamp) + utcOffsetMinutes * MS_PER_MINUTE);
}

/** YYYY-MM-DD. */
export function formatIsoDate(localTime: LocalTime): string {
  return getWallClockDate(localTime).toISOString().slice(0, 10);
}

/** The number of midnights between the two wall clock times. */
export function countCalendarDays(from: LocalTime, to: LocalTime): number {
  return getDayIndex(to) - getDayIndex(from);
}

function getDayIndex(localTime: LocalTime): number {
  return Math.floor(getWallClockDate(localTime).getTime() / MS_PER_DAY);
}
