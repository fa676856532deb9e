import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissConfirmation } from '../../components/common/ConfirmationProvider';
import { useShowToast } from '../../components/common/ToastProvider';
import type { Toast } from '../../components/common/ToastView';
import { useRuntime } from '../../context/RuntimeContext';
import type { SyncNotice } from '../../lib/sync/types';
import type { PhoneNavigation } from '../../navigation/types';

/** Sessions arrive in batches. For this long, "Session received" does not replace a more important toast. */
const PRIORITY_DURATION_MS = 5000;

/** Shows a toast for each notice from sync. Mount it once. */
export function useSyncNotices(): void {
  const { t } = useTranslation();
  const { onSyncNotice, clock } = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  const dismissConfirmation = useDismissConfirmation();

  const openSession = useCallback(
    (sessionId: string) => {
      dismissConfirmation();
      navigation.push('SessionDetail', { sessionId });
    },
    [dismissConfirmation, navigation],
  );

  useEffect(() => {
    let priorityEndMs = -Infinity;
    return onSyncNotice(notice => {
      const nowMs = clock.getMonotonicMs();
      if (notice.type !== 'sessionReceived') {
        priorityEndMs = nowMs + PRIORITY_DURATION_MS;
      } else if (nowMs < priorityEndMs) {
        return;
      }
      showToast(createToast(t, notice, openSession));
    });
  }, [clock, onSyncNotice, openSession, showToast, t]);
}

function createToast(
  t: TFunction,
  notice: SyncNotice,
  onOpenSession: (sessionId: string) => void,
): Toast {
  switch (notice.type) {
    case 'sessionReceived':
      return {
        kind: 'success',
        message: t('sync.sessionReceived.message'),
        hint: t('sync.sessionReceived.hint', { routeName: notice.routeName }),
        action: {
          label: t('sync.sessionReceived.view'),
          onPress: () => onOpenSession(notice.sessionId),
        },
      };
    case 'routeRestored':
      return {
        kind: 'info',
        message: t('sync.routeRestored.message'),
        hint: t('sync.routeRestored.hint', { routeName: notice.routeName }),
      };
    case 'updateRequired':
      return {
        kind: 'error',
        message: t('sync.updateRequired.message'),
        hint: t('sync.updateRequired.hint'),
      };
    case 'storageFull':
      return {
        kind: 'error',
        message: t('common.storageFull'),
        hint: t('sync.storageFullHint'),
      };
  }
}
