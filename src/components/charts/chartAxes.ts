import { scaleLinear, scaleUtc } from 'd3-scale';
import type { ValueRange } from '../../domain/charts/chartSamples';
import { formatTimeGap } from '../../domain/units/timeGap';

const TICK_COUNT_HINT = 3;
const MIN_TIME_GAP_SPAN_S = 10;

export interface ChartAxis extends ValueRange {
  ticks: { value: number; label: string }[];
}

interface ValueAxisOptions {
  /** A narrower range is widened to this, so that noise does not fill the chart. */
  minSpan: number;
  /** The size of the displayed unit in the unit of the range: 0.3048 for feet over meters. */
  unitSize?: number;
}

/** From 0 to exactly `max`, with a label at each end and in the middle. */
export function createHorizontalAxis(
  max: number,
  formatTick: (value: number) => string,
): ChartAxis {
  return {
    min: 0,
    max,
    ticks: [0, max / 2, max].map(value => ({
      value,
      label: formatTick(value),
    })),
  };
}

/** Covers the range, with ticks at round numbers of the displayed unit. */
export function createValueAxis(
  { min, max }: ValueRange,
  { minSpan, unitSize = 1 }: ValueAxisOptions,
): ChartAxis {
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  const lowerBound = Math.max(min - margin, Math.min(min, 0));
  const upperBound = Math.max(max, lowerBound + minSpan);
  const scale = scaleLinear()
    .domain([lowerBound / unitSize, upperBound / unitSize])
    .nice(TICK_COUNT_HINT);
  const [axisMin, axisMax] = scale.domain();
  return {
    min: axisMin * unitSize,
    max: axisMax * unitSize,
    ticks: scale
      .ticks(TICK_COUNT_HINT)
      .map(tick => ({ value: tick * unitSize, label: String(tick) })),
  };
}

/** Covers a range of seconds, with ticks at round times such as 15 s or 5 min. */
export function createTimeGapAxis({ min, max }: ValueRange): ChartAxis {
  const scale = scaleUtc()
    .domain([min * 1000, Math.max(max, MIN_TIME_GAP_SPAN_S) * 1000])
    .nice(TICK_COUNT_HINT);
  const getSeconds = (date: Date): number => date.getTime() / 1000;
  return {
    // A lead of a few seconds does not take up a whole tick interval below zero.
    min,
    max: getSeconds(scale.domain()[1]),
    ticks: scale
      .ticks(TICK_COUNT_HINT)
      .map(getSeconds)
      .filter(value => value >= min)
      .map(value => ({ value, label: formatTimeGap(value) })),
  };
}
