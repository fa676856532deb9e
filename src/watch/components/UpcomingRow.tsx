import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UpcomingPoint } from '../../domain/guidance/guidanceSelectors';
import { getPointTitle } from '../../i18n/pointTitles';
import { radii } from '../../styles/metrics';
import { useFaceStyles, type Face } from '../hooks/useFace';
import { useTextFormats } from '../hooks/useTextFormats';
import { Figure } from './Figure';
import { PointBadge } from './PointBadge';
import { WatchText } from './WatchText';

export function UpcomingRow({
  upcomingPoint: { point, role, distanceM },
}: {
  upcomingPoint: UpcomingPoint;
}): ReactElement {
  const { t, formatter } = useTextFormats();
  const styles = useFaceStyles(createStyles);
  const title = getPointTitle(t, point.label, role);
  const distance = formatter.formatCountdown(distanceM).text;
  return (
    <View accessible aria-label={`${title}, ${distance}`} style={styles.row}>
      <PointBadge point={point} role={role} />
      <View style={styles.texts}>
        <Figure text={distance} size={17} align="left" />
        <WatchText color="mutedText" align="left" numberOfLines={1}>
          {title}
        </WatchText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, scaleSize }: Face) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: radii.pill,
      flexDirection: 'row',
      flexGrow: 1,
      gap: scaleSize(8),
      minHeight: scaleSize(44),
      paddingHorizontal: scaleSize(10),
    },
    texts: { flex: 1 },
  });
