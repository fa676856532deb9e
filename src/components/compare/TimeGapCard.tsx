import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { findValueRange } from '../../domain/charts/chartSamples';
import type { Comparison } from '../../domain/sessions/comparison';
import { formatTimeGap } from '../../domain/units/timeGap';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { createHorizontalAxis, createTimeGapAxis } from '../charts/chartAxes';
import type { ChartSeries } from '../charts/chartLayout';
import { LineChart } from '../charts/LineChart';
import { SeriesStroke } from '../charts/SeriesStroke';
import { TitledCard } from '../common/TitledCard';
import { AppText } from '../common/AppText';
import { formatSessionDate } from './formatSessionDate';
import { SESSION_SYMBOLS } from './sessionSymbols';

interface TimeGapCardProps {
  comparison: Comparison;
  mapCursor: MapCursorStore;
}

export function TimeGapCard(props: TimeGapCardProps): ReactElement {
  const { t } = useTranslation();
  const noteKey = getNoteKey(props.comparison);
  return (
    <TitledCard
      icon={ChartSpline}
      title={t('sessions.compare.timeGaps.title')}
      note={noteKey && t(`sessions.compare.timeGaps.${noteKey}`)}
    >
      <TimeGapChart {...props} />
    </TitledCard>
  );
}

function getNoteKey({
  timeGaps,
  samePathSessions,
}: Comparison): 'tooFewFinished' | 'withoutPartial' | undefined {
  if (timeGaps.length === 0) {
    return 'tooFewFinished';
  }
  return timeGaps.length < samePathSessions.length
    ? 'withoutPartial'
    : undefined;
}

function TimeGapChart({
  comparison: { sessions, timeGaps },
  mapCursor,
}: TimeGapCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useQuantityFormatter();
  const range = findValueRange(timeGaps.flatMap(({ samples }) => samples));
  if (range === null) {
    return null;
  }
  const series = timeGaps.map(({ index, samples }) => ({
    id: SESSION_SYMBOLS[index].letter,
    dashPattern: SESSION_SYMBOLS[index].dashPattern,
    color: colors.trackColors[index],
    date: formatSessionDate(sessions, index).join(' '),
    samples,
  }));

  function describeSample(sampleIndex: number): string {
    return joinDetails(
      formatDistance(series[0].samples[sampleIndex].x).text,
      ...series.map(({ id, samples }) =>
        t('sessions.compare.value', {
          letter: id,
          value: formatTimeGap(samples[sampleIndex].y ?? 0),
        }),
      ),
    );
  }

  return (
    <>
      <LineChart
        label={t('sessions.compare.timeGaps.chart')}
        summary={
          <AppText variant="caption" color="mutedText">
            {t('sessions.compare.timeGaps.hint')}
          </AppText>
        }
        series={series}
        xAxis={createHorizontalAxis(
          timeGaps[0].route.totalDistanceM,
          x => formatDistance(x).text,
        )}
        yAxis={createTimeGapAxis(range)}
        describeSample={describeSample}
        mapCursor={mapCursor}
      />
      <TimeGapLegend series={series} />
    </>
  );
}

function TimeGapLegend({
  series,
}: {
  series: (ChartSeries & { date: string })[];
}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ id, color, dashPattern, date }) => (
        <View key={id} style={styles.legendItem}>
          <Svg width={24} height={4}>
            <SeriesStroke
              path="M1 2H23"
              color={color}
              dashPattern={dashPattern}
            />
          </Svg>
          <AppText variant="captionStrong">{id}</AppText>
          <AppText variant="caption" color="mutedText">
            {date}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 5 },
});
