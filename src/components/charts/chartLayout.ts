import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ChartSample } from '../../domain/charts/chartSamples';
import { spacing } from '../../styles/metrics';
import type { ChartAxis } from './chartAxes';

export const CHART_HEIGHT = 136;
export const TICK_FONT_SIZE = 12;

const TICK_CHARACTER_WIDTH = 7.5;
const PLOT_TOP = spacing.sm;
const PLOT_BOTTOM = CHART_HEIGHT - spacing.xl;
/** Keeps the round end of a line inside the drawing. */
const PLOT_RIGHT_MARGIN = 2;

export interface ChartSeries {
  id: string;
  samples: ChartSample[];
  color: string;
  isFilled?: boolean;
  /** An SVG dash array. A line without one is solid. */
  dashPattern?: string;
}

export interface ChartData {
  /** All series have the same `x` at each index. */
  series: ChartSeries[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
}

/** The scales map data values to points from the chart's top left corner. */
export interface ChartLayout {
  width: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

export function computeChartLayout(
  { xAxis, yAxis }: ChartData,
  width: number,
): ChartLayout {
  const labelLength = Math.max(...yAxis.ticks.map(tick => tick.label.length));
  const plotLeft = labelLength * TICK_CHARACTER_WIDTH + spacing.sm;
  return {
    width,
    xScale: scaleLinear(
      [xAxis.min, xAxis.max],
      [plotLeft, width - PLOT_RIGHT_MARGIN],
    ).clamp(true),
    yScale: scaleLinear([yAxis.min, yAxis.max], [PLOT_BOTTOM, PLOT_TOP]),
  };
}
