import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ElevationProfile } from '../../domain/charts/elevationProfile';
import { getShortUnit, METERS_PER_UNIT } from '../../domain/units/distance';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { useTheme } from '../../styles/theme';
import { Statistic, StatisticGrid } from '../common/Statistic';
import { createHorizontalAxis, createValueAxis } from './chartAxes';
import { LineChart } from './LineChart';
import { TitledCard } from '../common/TitledCard';

const MIN_AXIS_SPAN_M = 30;

interface ElevationCardProps {
  profile: ElevationProfile;
  mapCursor: MapCursorStore;
  note?: string;
}

export function ElevationCard({
  profile: { samples, distanceM, ascentM, rangeM },
  mapCursor,
  note,
}: ElevationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { distanceUnit, formatDistance, formatElevation } =
    useQuantityFormatter();

  function describeSample(sampleIndex: number): string {
    const { x, y } = samples[sampleIndex];
    return joinDetails(
      formatDistance(x).text,
      y === null ? t('sessions.chart.noValue') : formatElevation(y).text,
    );
  }

  return (
    <TitledCard
      icon={Mountain}
      title={t('sessions.elevation.title')}
      note={note}
    >
      <LineChart
        label={t('sessions.elevation.chart')}
        summary={
          <StatisticGrid>
            <Statistic
              label={t('sessions.elevation.ascent')}
              {...formatElevation(ascentM)}
            />
            <Statistic
              label={t('sessions.elevation.highest')}
              {...formatElevation(rangeM.max)}
            />
            <Statistic
              label={t('sessions.elevation.lowest')}
              {...formatElevation(rangeM.min)}
            />
          </StatisticGrid>
        }
        series={[
          { id: 'elevation', samples, color: colors.routeLine, isFilled: true },
        ]}
        xAxis={createHorizontalAxis(distanceM, x => formatDistance(x).text)}
        yAxis={createValueAxis(rangeM, {
          minSpan: MIN_AXIS_SPAN_M,
          unitSize: METERS_PER_UNIT[getShortUnit(distanceUnit)],
        })}
        describeSample={describeSample}
        mapCursor={mapCursor}
      />
    </TitledCard>
  );
}
