import { useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { OutlineDrawing } from '../../components/common/OutlineDrawing';
import { useBackPress } from '../../components/common/useBackPress';
import type { WatchRouteSummary } from '../../domain/recording/watchRoute';
import { joinDetails } from '../../i18n/joinDetails';
import { ScrollingScreen } from '../components/ScrollingScreen';
import { WatchButton } from '../components/WatchButton';
import { WatchText } from '../components/WatchText';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { useGpsWarmUp } from '../hooks/useGpsWarmUp';
import { useSensorAccess } from '../hooks/useSensorAccess';
import { useSessionControls } from '../hooks/useSessionControls';
import { useTextFormats } from '../hooks/useTextFormats';
import { useWatchRuntime } from '../hooks/useWatchRuntime';
import { LocationOffScreen } from './LocationOffScreen';
import { MessageScreen } from './MessageScreen';

/** The outline shrinks by one line for a name of two lines, and for the heart rate note. */
const OUTLINE_SIZE = 60;
const LINE_HEIGHT = 20;
const MAX_SHORT_NAME_LENGTH = 18;

interface StartScreenProps {
  route: WatchRouteSummary;
  onBack: () => void;
}

export function StartScreen({ route, onBack }: StartScreenProps): ReactElement {
  const { t, formatter } = useTextFormats();
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const { workoutService } = useWatchRuntime();
  const { showBoundary } = useErrorBoundary();
  const { startSession } = useSessionControls();
  const access = useSensorAccess();
  const isGpsReady = useGpsWarmUp();
  const [isWarningShown, setIsWarningShown] = useState(false);
  useBackPress(true, isWarningShown ? () => setIsWarningShown(false) : onBack);

  async function handleStart(): Promise<void> {
    if (await workoutService.isBatterySaverEnabled()) {
      setIsWarningShown(true);
    } else {
      startSession(route.id);
    }
  }

  if (access?.hasLocation === false) {
    return <LocationOffScreen />;
  }
  if (isWarningShown) {
    return (
      <MessageScreen
        messageName="batterySaver"
        actionLabel={t('watch.ready.startAnyway')}
        onAction={() => startSession(route.id)}
      />
    );
  }
  const isHeartRateOff = access?.hasHeartRate === false;
  const extraLineCount =
    Number(route.name.length > MAX_SHORT_NAME_LENGTH) + Number(isHeartRateOff);
  return (
    <ScrollingScreen>
      <OutlineDrawing
        outline={route.outline}
        size={scaleSize(OUTLINE_SIZE - extraLineCount * LINE_HEIGHT)}
      />
      <View style={styles.texts}>
        <WatchText
          variant="title"
          role="heading"
          numberOfLines={2}
          style={styles.name}
        >
          {route.name}
        </WatchText>
        <WatchText color="mutedText" accessibilityLiveRegion="polite">
          {joinDetails(formatter.formatDistance(route.totalDistanceM).text, '')}
          <WatchText color={isGpsReady ? 'accentText' : 'warningText'}>
            {t(
              isGpsReady ? 'watch.ready.gpsReady' : 'watch.ready.gpsSearching',
            )}
          </WatchText>
        </WatchText>
      </View>
      <WatchButton
        label={t('watch.start')}
        isDisabled={access === null}
        onPress={() => void handleStart().catch(showBoundary)}
      />
      {isHeartRateOff && (
        <WatchText color="mutedText">{t('watch.ready.heartRateOff')}</WatchText>
      )}
    </ScrollingScreen>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    name: { marginHorizontal: scaleSize(6) },
    texts: {
      alignSelf: 'stretch',
      gap: scaleSize(2),
      marginBottom: scaleSize(5),
      marginTop: scaleSize(2),
    },
  });
