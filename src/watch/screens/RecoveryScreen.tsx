import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useBackPress } from '../../components/common/useBackPress';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { useSensorAccess } from '../hooks/useSensorAccess';
import { useSessionControls } from '../hooks/useSessionControls';
import { useTextFormats } from '../hooks/useTextFormats';
import { selectSummaryContent } from '../presentation/summaryContent';
import { LocationOffScreen } from './LocationOffScreen';
import { QuestionScreen } from './QuestionScreen';

export function RecoveryScreen({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactElement {
  const formats = useTextFormats();
  const { t } = formats;
  const { resumeSession, endSession } = useSessionControls();
  // Revoking a permission kills the app, so it is one of the ways to get here.
  const access = useSensorAccess();
  const [wasResumeRefused, setWasResumeRefused] = useState(false);
  const isBlocked = wasResumeRefused && !access?.hasLocation;
  useBackPress(isBlocked, () => setWasResumeRefused(false));

  if (isBlocked) {
    return <LocationOffScreen />;
  }
  return (
    <QuestionScreen
      title={t('watch.summary.recovered')}
      detail={selectSummaryContent(formats, snapshot).totals}
      left={{
        label: t('watch.end'),
        icon: Square,
        variant: 'destructive',
        onPress: endSession,
      }}
      right={{
        label: t('watch.resume'),
        icon: Play,
        isDisabled: access === null,
        onPress: access?.hasLocation
          ? resumeSession
          : () => setWasResumeRefused(true),
      }}
    />
  );
}
