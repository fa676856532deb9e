import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import {
  CHART_HEIGHT,
  computeChartLayout,
  type ChartData,
} from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { ChartSlider } from './ChartSlider';

interface LineChartProps extends ChartData {
  /** The accessible name. */
  label: string;
  /** Shown above the plot. The tooltip replaces it while a sample is selected. */
  summary: ReactNode;
  /** The text of the tooltip, which is also what a screen reader announces. */
  describeSample: (sampleIndex: number) => string;
  mapCursor: MapCursorStore;
}

export function LineChart({
  label,
  summary,
  describeSample,
  mapCursor,
  ...data
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = computeChartLayout(data, width);

  function handleSelect(sampleIndex: number | null): void {
    const entries =
      sampleIndex === null
        ? []
        : data.series.map(
            ({ id, samples }) => [id, samples[sampleIndex].position] as const,
          );
    mapCursor.setState({ positionsBySeriesId: Object.fromEntries(entries) });
  }

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.plot}>
        {width > 0 && <ChartPlot data={data} layout={layout} />}
      </View>
      <ChartSlider
        label={label}
        summary={summary}
        series={data.series}
        layout={layout}
        describeSample={describeSample}
        onSelect={handleSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { bottom: 0, height: CHART_HEIGHT, position: 'absolute' },
});
