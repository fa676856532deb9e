import type { TFunction } from 'i18next';
import { formatLocalTime } from '../../i18n/dateFormats';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import type { Clock } from '../../services/Clock';

/** "synced 2 min ago" within a day, "synced 3 Jan" after that. */
export function describeSyncTime(
  t: TFunction,
  clock: Clock,
  syncedAt: string,
): string {
  const syncedAtMs = Date.parse(syncedAt);
  const minuteCount = Math.floor((clock.getEpochMs() - syncedAtMs) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return t('settings.watch.syncedJustNow');
  }
  if (hourCount < 1) {
    return t('settings.watch.syncedMinutesAgo', { count: minuteCount });
  }
  if (hourCount < 24) {
    return t('settings.watch.syncedHoursAgo', { count: hourCount });
  }
  return t('settings.watch.syncedOn', {
    date: formatLocalTime(getDeviceLocalTime(clock, syncedAtMs), 'dayMonth'),
  });
}
