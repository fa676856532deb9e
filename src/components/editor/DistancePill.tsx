import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { computeRouteDistanceM } from '../../domain/routes/routePath';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { selectLiveGeometry } from '../../stores/routeDraftStore';
import { radii, spacing } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Statistic';

export function DistancePill(): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatDistance } = useQuantityFormatter();
  const geometry = useRouteDraft(selectLiveGeometry);
  const distance = formatDistance(computeRouteDistanceM(geometry));
  const pointCount = t('common.pointCount', { count: geometry.points.length });

  return (
    <View
      accessible
      role="status"
      aria-label={t('editor.summary', { distance: distance.text, pointCount })}
      style={styles.pill}
    >
      <Figure {...distance} />
      <AppText variant="caption" color="mutedText">
        {pointCount}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    pill: {
      ...getFloatingSurface(theme),
      alignItems: 'baseline',
      alignSelf: 'center',
      borderRadius: radii.pill,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 7,
    },
  });
