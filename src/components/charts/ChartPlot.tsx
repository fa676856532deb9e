import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import type { ChartSample } from '../../domain/charts/chartSamples';
import { useTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import {
  CHART_HEIGHT,
  TICK_FONT_SIZE,
  type ChartData,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';
import { SeriesStroke } from './SeriesStroke';

const FILL_OPACITY = 0.14;
const X_TICK_ANCHORS = ['start', 'middle', 'end'] as const;
/** From the vertical center of a digit to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartPlotProps {
  data: ChartData;
  layout: ChartLayout;
}

export function ChartPlot({ data, layout }: ChartPlotProps): ReactElement {
  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <ChartGrid data={data} layout={layout} />
      {data.series.map(series => (
        <SeriesShape key={series.id} series={series} layout={layout} />
      ))}
    </Svg>
  );
}

function ChartGrid({
  data: { xAxis, yAxis },
  layout: { xScale, yScale },
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const labelProps = {
    fill: colors.mutedText,
    fontFamily: fontFamilies.regular,
    fontSize: TICK_FONT_SIZE,
  };
  return (
    <G>
      {yAxis.ticks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={xScale(xAxis.min)}
            x2={xScale(xAxis.max)}
            y1={yScale(value)}
            y2={yScale(value)}
            stroke={colors.border}
          />
          <Text {...labelProps} x={0} y={yScale(value) + BASELINE_OFFSET}>
            {label}
          </Text>
        </G>
      ))}
      {xAxis.ticks.map(({ value, label }, index) => (
        <Text
          key={X_TICK_ANCHORS[index]}
          {...labelProps}
          x={xScale(value)}
          y={CHART_HEIGHT - BASELINE_OFFSET}
          textAnchor={X_TICK_ANCHORS[index]}
        >
          {label}
        </Text>
      ))}
    </G>
  );
}

function SeriesShape({
  series: { samples, color, isFilled, dashPattern },
  layout: { xScale, yScale },
}: {
  series: ChartSeries;
  layout: ChartLayout;
}): ReactElement {
  const buildAreaPath = area<ChartSample>()
    .defined(sample => sample.y !== null)
    .x(sample => xScale(sample.x))
    .y0(yScale.range()[0])
    .y1(sample => yScale(sample.y ?? 0));
  const buildLinePath = buildAreaPath.lineY1();
  return (
    <G>
      {isFilled && (
        <Path
          d={buildAreaPath(samples) ?? ''}
          fill={color}
          fillOpacity={FILL_OPACITY}
        />
      )}
      <SeriesStroke
        path={buildLinePath(samples) ?? ''}
        color={color}
        dashPattern={dashPattern}
      />
    </G>
  );
}
