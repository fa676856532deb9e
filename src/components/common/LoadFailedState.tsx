import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { MessageState } from './MessageState';

export function LoadFailedState({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={TriangleAlert}
      tone="warning"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </MessageState>
  );
}
