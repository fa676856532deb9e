import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countCodePoints } from '../../domain/text/unicodeText';
import { formatDuration } from '../../domain/units/duration';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import type { RouteDetail } from '../../lib/routes/loadRouteDetail';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { RouteElevationCard } from '../charts/RouteElevationCard';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Statistic, StatisticGrid } from '../common/Statistic';
import { SendToWatchButton } from './SendToWatchButton';
import { WatchStatusHint } from './WatchStatusHint';

/** A longer name gets smaller type, which keeps the statistics and buttons in view. */
const MAX_HEADING_NAME_LENGTH = 30;

interface RouteOverviewProps {
  detail: RouteDetail;
  mapCursor: MapCursorStore;
  onEdit: () => void;
}

export function RouteOverview({
  detail: { route, watchStatus, bestSession },
  mapCursor,
  onEdit,
}: RouteOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useQuantityFormatter();
  const bestTimeS = bestSession?.routeDurationS ?? null;
  const isNameLong = countCodePoints(route.name) > MAX_HEADING_NAME_LENGTH;

  return (
    <View style={styles.overview}>
      <View style={styles.titleBlock}>
        <AppText role="heading" variant={isNameLong ? 'cardTitle' : 'heading'}>
          {route.name}
        </AppText>
        {route.tags.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.tagScroller}
            contentContainerStyle={styles.tags}
          >
            {route.tags.map(tag => (
              <Badge key={tag} label={tag} tone="neutral" />
            ))}
          </ScrollView>
        )}
      </View>
      <StatisticGrid>
        <Statistic
          label={t('routes.detail.distance')}
          {...formatDistance(route.totalDistanceM)}
        />
        <Statistic
          label={t('routes.detail.points')}
          value={String(route.points.length)}
        />
        <Statistic
          label={t('routes.detail.bestTime')}
          value={
            bestTimeS === null ? t('common.noValue') : formatDuration(bestTimeS)
          }
        />
      </StatisticGrid>
      <View style={styles.buttons}>
        <SendToWatchButton routeId={route.id} watchStatus={watchStatus} />
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('routes.detail.edit')}
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <WatchStatusHint watchStatus={watchStatus} />
      <RouteElevationCard route={route} mapCursor={mapCursor} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  titleBlock: { gap: 6 },
  tagScroller: { marginHorizontal: -SCREEN_MARGIN },
  tags: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  editButton: { flexGrow: 1 },
});
