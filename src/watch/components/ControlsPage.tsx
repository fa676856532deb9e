import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControls } from '../hooks/useSessionControls';
import { Figure } from './Figure';
import { RoundButtonPair } from './WatchButton';
import { WatchText } from './WatchText';

interface ControlsPageProps {
  elapsedTime: string;
  isPaused: boolean;
  onResume: () => void;
}

export function ControlsPage({
  elapsedTime,
  isPaused,
  onResume,
}: ControlsPageProps): ReactElement {
  const { t } = useTranslation();
  const { pauseSession, endSession } = useSessionControls();
  return (
    <>
      <WatchText
        variant="label"
        color={isPaused ? 'warningText' : 'accentText'}
      >
        {t(isPaused ? 'watch.banner.paused' : 'watch.navigate.recording')}
      </WatchText>
      <Figure text={elapsedTime} size={32} maxWidth={160} />
      <RoundButtonPair
        left={{
          label: t('watch.end'),
          icon: Square,
          variant: 'destructive',
          onPress: endSession,
        }}
        right={
          isPaused
            ? { label: t('watch.resume'), icon: Play, onPress: onResume }
            : { label: t('watch.pause'), icon: Pause, onPress: pauseSession }
        }
      />
    </>
  );
}
