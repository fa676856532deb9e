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
import { TitledCard } from '../charts/TitledCard';
import { Statistic, StatisticGrid } from '../common/Statistic';

const MIN_AXIS_SPAN_BPM = 20;

interface HeartRateChartProps {
  session: Session;
  samples: ChartSample[];
  mapCursor: MapCursorStore;
}

interface HeartRateCardProps extends HeartRateChartProps {
  isLoading: boolean;
}

export function HeartRateCard({
  isLoading,
  ...chartProps
}: HeartRateCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeartRate } = useQuantityFormatter();
  const { avgHr, maxHr, minHr } = chartProps.session;
  return (
    <TitledCard
      icon={HeartPulse}
      iconColor="heartRate"
      title={t('sessions.heartRate.title')}
      note={avgHr === null ? t('sessions.heartRate.missing') : undefined}
    >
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
      {avgHr !== null &&
        (isLoading ? <ChartPlaceholder /> : <HeartRateChart {...chartProps} />)}
    </TitledCard>
  );
}

function HeartRateChart({
  session,
  samples,
  mapCursor,
}: HeartRateChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeartRate } = useQuantityFormatter();
  const range = findValueRange(samples);

  function describeSample(sampleIndex: number): string {
    const { x, y } = samples[sampleIndex];
    return joinDetails(
      formatDuration(x),
      y === null ? t('sessions.chart.noValue') : formatHeartRate(y).text,
    );
  }

  return (
    range && (
      <LineChart
        label={t('sessions.heartRate.chart')}
        series={[
          { id: 'heartRate', samples, color: colors.heartRate, isFilled: true },
        ]}
        xAxis={createHorizontalAxis(session.movingDurationS, formatDuration)}
        yAxis={createValueAxis(range, { minSpan: MIN_AXIS_SPAN_BPM })}
        describeSample={describeSample}
        mapCursor={mapCursor}
      />
    )
  );
}
