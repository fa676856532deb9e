import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteConversion } from '../../domain/routeConversion/types';
import {
  computeRouteDistanceM,
  getPathLine,
} from '../../domain/routes/routePath';
import type { RouteGeometry } from '../../domain/routes/types';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { CARD_PADDING } from '../../styles/metrics';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { Statistic, StatisticGrid } from '../common/Statistic';
import { AppMap } from '../map/AppMap';
import { RouteOverlay } from '../map/RouteOverlay';

const MAP_HEIGHT = 248;
/** At the default font scale, with padding. */
const STATISTICS_HEIGHT = 74;
/** A marker's pill stands above its position. */
const MAP_PADDING = { top: 20, right: 0, bottom: 0, left: 0 };

export type SourceOrigin = 'file' | 'session';

interface ConversionMapCardProps {
  conversion: RouteConversion;
  origin: SourceOrigin;
}

/** The converted line on a map, with its length beside the original's. */
export const ConversionMapCard = memo(
  ({
    conversion: { routes, sourceLengthM },
    origin,
  }: ConversionMapCardProps): ReactElement => {
    const { t } = useTranslation();
    const { formatDistance } = useQuantityFormatter();
    const route = useMemo(() => joinRoutes(routes), [routes]);
    const line = useMemo(() => getPathLine(route), [route]);

    return (
      <Card style={styles.card}>
        <View style={styles.map}>
          <AppMap fitPositions={line} padding={MAP_PADDING}>
            <RouteOverlay route={route} />
          </AppMap>
        </View>
        <View style={styles.statistics}>
          <StatisticGrid>
            <Statistic
              label={t('gpx.preview.routeLength', { count: routes.length })}
              {...formatDistance(computeRouteDistanceM(route))}
            />
            <Statistic
              label={t(`gpx.preview.sourceLength.${origin}`)}
              {...formatDistance(sourceLengthM)}
            />
            <Statistic
              label={t('gpx.preview.points')}
              value={String(route.points.length)}
            />
          </StatisticGrid>
        </View>
      </Card>
    );
  },
);

export function ConversionPlaceholderCard(): ReactElement {
  return (
    <Card style={styles.placeholder}>
      <LoadingState />
    </Card>
  );
}

/** The point that two routes share appears once, as a numbered checkpoint. */
function joinRoutes([first, ...others]: RouteGeometry[]): RouteGeometry {
  const laterPoints = others.flatMap(route => route.points.slice(1));
  return { points: [...first.points, ...laterPoints], loop: first.loop };
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  placeholder: { height: MAP_HEIGHT + STATISTICS_HEIGHT },
  map: { height: MAP_HEIGHT },
  statistics: { padding: CARD_PADDING },
});
