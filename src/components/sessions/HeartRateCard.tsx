import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findValueRange,
  type ChartSample,
} from '../../domain/charts/chartSamples';
import type { Session } from '../../domain/sessions/types';
import { formatDuration } from '../../domain/units/duration';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { useTheme } from '../../styles/theme';
import { createHorizontalAxis, createValueAxis } from '../charts/chartAxes';
import { ChartPlaceholder } from '../charts/ChartPlaceholder';
import { LineChart } from '../charts/LineChart';
import { TitledCard } from '../common/TitledCard';
import { Statistic, StatisticGrid } from '../common/Statistic';

const MIN_AXIS_SPAN_BPM = 20;

interface HeartRateCardProps {
  session: Session;
  /** Empty until the track has loaded. */
  samples: ChartSample[];
  isLoading: boolean;
  mapCursor: MapCursorStore;
}

export function HeartRateCard({
  session,
  samples,
  isLoading,
  mapCursor,
}: HeartRateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeartRate } = useQuantityFormatter();
  const hasHeartRate = session.avgHr !== null;
  const range = findValueRange(samples);
  const statistics = <HeartRateStatistics session={session} />;

  function describeSample(sampleIndex: number): string {
    const { x, y } = samples[sampleIndex];
    return joinDetails(
      formatDuration(x),
      y === null ? t('sessions.chart.noValue') : formatHeartRate(y).text,
    );
  }

  return (
    <TitledCard
      icon={HeartPulse}
      iconColor="heartRate"
      title={t('sessions.heartRate.title')}
      note={hasHeartRate ? undefined : t('sessions.heartRate.missing')}
    >
      {hasHeartRate && range ? (
        <LineChart
          label={t('sessions.heartRate.chart')}
          summary={statistics}
          series={[
            {
              id: 'heartRate',
              samples,
              color: colors.heartRate,
              isFilled: true,
            },
          ]}
          xAxis={createHorizontalAxis(session.movingDurationS, formatDuration)}
          yAxis={createValueAxis(range, { minSpan: MIN_AXIS_SPAN_BPM })}
          describeSample={describeSample}
          mapCursor={mapCursor}
        />
      ) : (
        statistics
      )}
      {hasHeartRate && isLoading && <ChartPlaceholder />}
    </TitledCard>
  );
}

function HeartRateStatistics({
  session: { avgHr, maxHr, minHr },
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const { formatHeartRate } = useQuantityFormatter();
  return (
    <StatisticGrid>
      <Statistic
        label={t('sessions.heartRate.average')}
        {...formatHeartRate(avgHr)}
      />
      <Statistic
        label={t('sessions.heartRate.maximum')}
        {...formatHeartRate(maxHr)}
      />
      <Statistic
        label={t('sessions.heartRate.minimum')}
        {...formatHeartRate(minHr)}
      />
    </StatisticGrid>
  );
}
