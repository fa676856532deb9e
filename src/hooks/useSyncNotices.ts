import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/common/ToastProvider';
import type { Toast } from '../components/common/ToastView';
import { useRuntime } from '../context/RuntimeContext';
import type { SyncNotice } from '../lib/sync/types';

/** Sessions arrive in batches. For this long, a confirmation does not replace a more important toast. */
const PRIORITY_DURATION_MS = 5000;

/** Shows a toast for each notice from sync. Mount it once. */
export function useSyncNotices(): void {
  const { t } = useTranslation();
  const { onSyncNotice, clock } = useRuntime();
  const showToast = useShowToast();

  useEffect(() => {
    let priorityEndMs = -Infinity;
    return onSyncNotice(notice => {
      const nowMs = clock.getMonotonicMs();
      if (notice.type !== 'sessionReceived') {
        priorityEndMs = nowMs + PRIORITY_DURATION_MS;
      } else if (nowMs < priorityEndMs) {
        return;
      }
      showToast(createToast(t, notice));
    });
  }, [clock, onSyncNotice, showToast, t]);
}

function createToast(t: TFunction, notice: SyncNotice): Toast {
  switch (notice.type) {
    case 'sessionReceived':
    case 'routeRestored':
      return {
        kind: notice.type === 'sessionReceived' ? 'success' : 'info',
        message: t(`sync.${notice.type}.message`),
        hint: t(`sync.${notice.type}.hint`, { routeName: notice.routeName }),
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
