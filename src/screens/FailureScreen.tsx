import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';

const ICONS_BY_FAILURE = {
  openFailed: HardDrive,
  newerData: CircleArrowUp,
  crashed: TriangleAlert,
};

interface FailureScreenProps {
  failure: keyof typeof ICONS_BY_FAILURE;
  onRetry: () => void;
}

/** Replaces the whole app when its database cannot be opened or rendering has thrown. */
export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon={ICONS_BY_FAILURE[failure]}
        tone="warning"
        title={t(`startup.${failure}.title`)}
        message={t(`startup.${failure}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </MessageState>
    </Screen>
  );
}
