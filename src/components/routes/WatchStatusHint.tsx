import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteWatchStatus } from '../../domain/routes/routeSummary';
import { useLinkStatus } from '../../hooks/sync/useLinkStatus';
import { AppText } from '../common/AppText';

/** Says what a route that has not reached the watch is waiting for. */
export function WatchStatusHint({
  watchStatus,
}: {
  watchStatus: RouteWatchStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const linkStatus = useLinkStatus();
  if (watchStatus === 'notSent' || watchStatus === 'onWatch') {
    return null;
  }
  return (
    <AppText variant="caption" color="mutedText">
      {linkStatus === 'connected'
        ? t('routes.detail.sentHint')
        : t(`routes.detail.waitingReason.${linkStatus}`)}
    </AppText>
  );
}
