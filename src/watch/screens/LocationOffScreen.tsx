import type { ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useWatchRuntime } from '../hooks/useWatchRuntime';
import { MessageScreen } from './MessageScreen';

export function LocationOffScreen(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useWatchRuntime();
  const { showBoundary } = useErrorBoundary();
  return (
    <MessageScreen
      messageName="locationOff"
      actionLabel={t('watch.ready.openSettings')}
      onAction={() => void permissions.openSystemSettings().catch(showBoundary)}
    />
  );
}
