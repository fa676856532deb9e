import { useState, type ReactElement } from 'react';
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
  /** The text of the tooltip, which is also what a screen reader announces. */
  describeSample: (sampleIndex: number) => string;
  mapCursor?: MapCursorStore;
}

export function LineChart({
  label,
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
    mapCursor?.setState({ positionsBySeriesId: Object.fromEntries(entries) });
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {width > 0 && <ChartPlot data={data} layout={layout} />}
      </View>
      <ChartSlider
        label={label}
        series={data.series}
        layout={layout}
        describeSample={describeSample}
        onSelect={handleSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
