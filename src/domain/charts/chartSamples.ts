import type { LatLng } from '../geometry/types';

const MAX_CHART_SAMPLE_COUNT = 600;
/** A bucket keeps up to three samples, and the two ends of the series are always kept. */
const BUCKET_COUNT = Math.floor((MAX_CHART_SAMPLE_COUNT - 2) / 3);

/** `x` never decreases along a series. */
export interface ChartSample {
  x: number;
  /** Null breaks the line. */
  y: number | null;
  /** What the map marks while the sample is selected. */
  position: LatLng;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** The range of `y`, or null when no sample has a value. */
export function findValueRange(
  samples: readonly ChartSample[],
): ValueRange | null {
  let min = Infinity;
  let max = -Infinity;
  for (const { y } of samples) {
    if (y !== null) {
      min = Math.min(min, y);
      max = Math.max(max, y);
    }
  }
  return min <= max ? { min, max } : null;
}

/** True when two consecutive samples have values at different `x`. */
export function hasDrawableLine(samples: readonly ChartSample[]): boolean {
  return samples.some(
    ({ x, y }, index) =>
      index > 0 &&
      y !== null &&
      samples[index - 1].y !== null &&
      samples[index - 1].x < x,
  );
}

/** Reduces `samples` to at most `MAX_CHART_SAMPLE_COUNT`, keeping peaks, troughs and gaps. */
export function downsampleSeries(samples: ChartSample[]): ChartSample[] {
  if (samples.length <= MAX_CHART_SAMPLE_COUNT) {
    return samples;
  }
  const innerSamples = samples.slice(1, -1);
  const bucketSize = Math.ceil(innerSamples.length / BUCKET_COUNT);
  const keptSamples: ChartSample[] = [];
  for (let index = 0; index < innerSamples.length; index += bucketSize) {
    keptSamples.push(
      ...selectExtremes(innerSamples.slice(index, index + bucketSize)),
    );
  }
  return [samples[0], ...keptSamples, samples[samples.length - 1]];
}

export function findNearestSampleIndex(
  samples: readonly ChartSample[],
  x: number,
): number {
  const offsets = samples.map(sample => Math.abs(sample.x - x));
  return offsets.indexOf(Math.min(...offsets));
}

/** The minimum, the maximum and the first gap of `bucket`, in their original order. */
function selectExtremes(bucket: ChartSample[]): ChartSample[] {
  const range = findValueRange(bucket);
  const extremes = [range?.min, range?.max, null].map(y =>
    bucket.find(sample => sample.y === y),
  );
  return bucket.filter(sample => extremes.includes(sample));
}
