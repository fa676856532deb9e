import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { RouteSummary } from '../../domain/routes/routeSummary';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { CARD_PADDING, radii, spacing } from '../../styles/metrics';
import { getCardSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { OutlineDrawing } from '../common/OutlineDrawing';
import { PressableSurface } from '../common/PressableSurface';
import { Figure } from '../common/Statistic';
import { describeEditDate } from './describeEditDate';
import { WATCH_STATUS_APPEARANCES } from './watchStatusAppearances';

interface RouteSummaryCardProps {
  summary: RouteSummary;
  onOpen: (routeId: string) => void;
}

export const RouteSummaryCard = memo(
  ({ summary, onOpen }: RouteSummaryCardProps): ReactElement => {
    const { t } = useTranslation();
    const { clock } = useRuntime();
    const { formatDistance } = useQuantityFormatter();
    const styles = useThemedStyles(createStyles);
    const { watchStatus } = summary;

    return (
      <PressableSurface onPress={() => onOpen(summary.id)} style={styles.card}>
        <View style={styles.thumbnail}>
          <OutlineDrawing outline={summary.outline} size={74} />
        </View>
        <View style={styles.details}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {summary.name}
          </AppText>
          <View style={styles.distanceRow}>
            <Figure {...formatDistance(summary.totalDistanceM)} />
            {watchStatus !== 'notSent' && (
              <Badge
                {...WATCH_STATUS_APPEARANCES[watchStatus]}
                label={t(`routes.watchStatus.${watchStatus}`)}
              />
            )}
          </View>
          <AppText variant="caption" color="mutedText">
            {joinDetails(
              t('common.pointCount', { count: summary.pointCount }),
              t('common.sessionCount', { count: summary.sessionCount }),
            )}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {describeEditDate(t, clock, summary.updatedAt)}
          </AppText>
        </View>
      </PressableSurface>
    );
  },
);

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...getCardSurface(theme),
      alignItems: 'center',
      flexDirection: 'row',
      gap: CARD_PADDING,
      padding: spacing.md,
    },
    thumbnail: {
      backgroundColor: theme.colors.accentSurface,
      borderRadius: radii.input,
      padding: 9,
    },
    details: { flex: 1 },
    distanceRow: {
      alignItems: 'center',
      columnGap: spacing.xs,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginBottom: spacing.xs,
    },
  });
