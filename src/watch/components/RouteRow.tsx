import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutlineDrawing } from '../../components/common/OutlineDrawing';
import { PressableSurface } from '../../components/common/PressableSurface';
import type { WatchRouteSummary } from '../../domain/recording/watchRoute';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { radii } from '../../styles/metrics';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { WatchText } from './WatchText';

interface RouteRowProps {
  route: WatchRouteSummary;
  onPress: () => void;
}

export function RouteRow({ route, onPress }: RouteRowProps): ReactElement {
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  const distance = useQuantityFormatter().formatDistance(route.totalDistanceM);
  return (
    <PressableSurface
      aria-label={`${route.name}, ${distance.text}`}
      onPress={onPress}
      style={styles.row}
    >
      <OutlineDrawing
        outline={route.outline}
        size={scaleSize(32)}
        strokeWidth={2}
      />
      <View style={styles.texts}>
        {/* The parts of a long imported route differ only at the end of their names. */}
        <WatchText
          variant="label"
          align="left"
          ellipsizeMode="middle"
          numberOfLines={1}
        >
          {route.name}
        </WatchText>
        <WatchText color="mutedText" align="left">
          {distance.text}
        </WatchText>
      </View>
    </PressableSurface>
  );
}

const createStyles = ({ colors, scaleSize }: Face) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: radii.pill,
      flex: 1,
      flexDirection: 'row',
      gap: scaleSize(6),
      paddingHorizontal: scaleSize(11),
    },
    texts: { flex: 1 },
  });
