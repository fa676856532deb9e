import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { fitFontSize } from '../presentation/faceGeometry';
import type { SessionFigures } from '../presentation/sessionFigures';
import { Figure } from './Figure';

/** The face units that the time and the distance share. */
const MAX_DIGITS_WIDTH = 140;

/** Elapsed time, distance and heart rate, in the bottom of the circle. */
export function MapFigures({
  figures: { elapsedTime, distance, heartRate },
}: {
  figures: SessionFigures;
}): ReactElement {
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const size = fitFontSize(elapsedTime + distance.value, 22, MAX_DIGITS_WIDTH);
  return (
    <View
      accessible
      aria-label={[elapsedTime, distance.text, heartRate.text].join(', ')}
      style={styles.figures}
    >
      <View style={styles.totals}>
        <Figure text={elapsedTime} size={size} />
        <View style={styles.distance}>
          <Figure text={distance.value} size={size} />
          <Figure text={distance.unit} size={13} color="mutedText" />
        </View>
      </View>
      <View style={styles.heartRate}>
        <Icon icon={Heart} color="heartRate" size={scaleSize(16)} />
        <Figure text={heartRate.value} size={21} />
      </View>
    </View>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    figures: {
      alignItems: 'center',
      bottom: scaleSize(12),
      pointerEvents: 'none',
      position: 'absolute',
    },
    totals: { flexDirection: 'row', gap: scaleSize(11) },
    distance: { alignItems: 'baseline', flexDirection: 'row', gap: 2 },
    heartRate: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  });
