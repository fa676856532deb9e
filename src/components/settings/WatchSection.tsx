import type { TFunction } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { WatchSummary } from '../../database/sync/watchSummaryRepository';
import { useLinkStatus } from '../../hooks/sync/useLinkStatus';
import { useWatchSummary } from '../../hooks/sync/useWatchSummary';
import { useWriteMutation } from '../../hooks/common/useWriteMutation';
import { joinDetails } from '../../i18n/joinDetails';
import { resyncAllRoutes } from '../../lib/sync/watchRoutes';
import type { Clock } from '../../services/Clock';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '../../styles/metrics';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { useShowToast } from '../common/ToastProvider';
import { describeSyncTime } from './describeSyncTime';
import { SettingsSection } from './SettingsSection';

export function WatchSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const status = useLinkStatus();
  const summary = useWatchSummary();
  const isConnected = status === 'connected';
  const resync = useWriteMutation({
    operationName: 'Route resync',
    mutationFn: () => resyncAllRoutes(runtime),
    onSuccess: () =>
      showToast({
        kind: 'success',
        message: t(
          isConnected
            ? 'settings.watch.resyncStarted'
            : 'settings.watch.resyncQueued',
        ),
      }),
  });

  return (
    <SettingsSection title={t('settings.watch.title')} hasRows>
      <ListRow
        leading={
          <IconDisc icon={Watch} tone={isConnected ? 'accent' : 'warning'} />
        }
        title={t(`settings.watch.status.${status}`)}
        subtitle={
          isConnected
            ? summary && describeSummary(t, runtime.clock, summary)
            : t(`settings.watch.nextStep.${status}`)
        }
      />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('settings.watch.resync')}
        isBusy={resync.isPending}
        onPress={resync.mutate}
        style={styles.button}
      />
    </SettingsSection>
  );
}

function describeSummary(
  t: TFunction,
  clock: Clock,
  { routeCount, waitingRouteCount, lastSyncedAt }: WatchSummary,
): string {
  const routeCountText = t('settings.watch.routeCount', { count: routeCount });
  if (waitingRouteCount > 0) {
    return joinDetails(
      routeCountText,
      t('settings.watch.waitingCount', { count: waitingRouteCount }),
    );
  }
  return lastSyncedAt === null
    ? routeCountText
    : joinDetails(routeCountText, describeSyncTime(t, clock, lastSyncedAt));
}

const styles = StyleSheet.create({
  button: { marginBottom: CARD_PADDING, minHeight: MIN_TOUCH_SIZE },
});
