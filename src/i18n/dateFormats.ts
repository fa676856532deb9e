import { getWallClockDate, type LocalTime } from '../domain/units/localTime';

const DATE_STYLES = {
  /** 07:12, or 7:12 AM */
  time: { timeStyle: 'short' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 9 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 9 Jan */
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  longWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a DateTimeFormat takes milliseconds on Hermes, so each is created once. */
const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats in the device's locale and in `localTime`'s own UTC offset. */
export function formatLocalTime(
  localTime: LocalTime,
  style: DateStyle,
): string {
  formatsByStyle[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return formatsByStyle[style].format(getWallClockDate(localTime));
}
