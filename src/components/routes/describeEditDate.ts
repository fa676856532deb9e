import type { TFunction } from 'i18next';
import {
  countCalendarDays,
  getWallClockDate,
} from '../../domain/units/localTime';
import { formatLocalTime } from '../../i18n/dateFormats';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import type { Clock } from '../../services/Clock';

/** "Edited today", "Edited 3 Jan" or, for another year, "Edited 28 Dec 2026". */
export function describeEditDate(
  t: TFunction,
  clock: Clock,
  updatedAt: string,
): string {
  const editTime = getDeviceLocalTime(clock, Date.parse(updatedAt));
  const currentTime = getDeviceLocalTime(clock);
  const dayCount = countCalendarDays(editTime, currentTime);
  if (dayCount === 0) {
    return t('routes.list.editedToday');
  }
  if (dayCount === 1) {
    return t('routes.list.editedYesterday');
  }
  const isCurrentYear =
    getWallClockDate(editTime).getUTCFullYear() ===
    getWallClockDate(currentTime).getUTCFullYear();
  return t('routes.list.editedOn', {
    date: formatLocalTime(
      editTime,
      isCurrentYear ? 'dayMonth' : 'dayMonthYear',
    ),
  });
}
