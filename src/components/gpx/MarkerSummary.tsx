import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMarkerName } from '../../domain/gpx/gpxElements';
import type { RouteGeometry } from '../../domain/routes/types';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const MAX_LISTED_MARKER_COUNT = 10;

interface MarkerSummaryProps {
  routes: RouteGeometry[];
}

/** The number of markers and the names of the first ones. */
export function MarkerSummary({
  routes,
}: MarkerSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const markers = routes
    .flatMap(route => route.points)
    .filter(point => point.kind === 'marker');
  const unlistedCount = markers.length - MAX_LISTED_MARKER_COUNT;

  if (markers.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {t('gpx.preview.markers', { count: markers.length })}
      </AppText>
      <View style={styles.markers}>
        {markers.slice(0, MAX_LISTED_MARKER_COUNT).map(marker => (
          <View key={marker.id} style={styles.marker}>
            <AppText variant="captionStrong" numberOfLines={1}>
              {getMarkerName(marker)}
            </AppText>
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {t('gpx.preview.moreMarkers', { count: unlistedCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    markers: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
    },
    marker: {
      backgroundColor: colors.inputBackground,
      borderRadius: radii.pill,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
    },
  });
