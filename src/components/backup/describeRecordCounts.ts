import type { TFunction } from 'i18next';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { joinDetails } from '../../i18n/joinDetails';

export function describeRecordCounts(
  t: TFunction,
  { routeCount, sessionCount }: RecordCounts,
): string {
  return joinDetails(
    t('backup.routeCount', { count: routeCount }),
    t('common.sessionCount', { count: sessionCount }),
  );
}
