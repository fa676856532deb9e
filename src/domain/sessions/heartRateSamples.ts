import { downsampleSeries, type ChartSample } from '../charts/chartSamples';
import type { Session, TrackPoint } from './types';

/** Heart rate is stored with each fix, so a longer time without fixes is a gap in the chart. */
const MAX_SAMPLE_INTERVAL_S = 60;
/** Fixes repeat a sensor reading for this long. Plotting the repeats would draw steps. */
const SENSOR_INTERVAL_S = 5;

/** Heart rate over moving seconds. A pause takes no time and breaks the line. */
export function buildHeartRateSamples(
  session: Session,
  track: readonly TrackPoint[],
): ChartSample[] {
  if (track.length === 0) {
    return [];
  }
  const samples = downsampleSeries(listSamplesFromFirstFix(track));
  // The wait for the first fix can include a pause, which `movingDurationS` does not.
  const firstFixTimeS = Math.min(
    (Date.parse(track[0].t) - Date.parse(session.startAt)) / 1000,
    Math.max(0, session.movingDurationS - samples[samples.length - 1].x),
  );
  return samples.map(sample => ({ ...sample, x: sample.x + firstFixTimeS }));
}

function listSamplesFromFirstFix(track: readonly TrackPoint[]): ChartSample[] {
  const samples: ChartSample[] = [];
  let movingTimeS = 0;
  let previousTimeMs = Date.parse(track[0].t);
  let previousSegmentIndex = track[0].segmentIndex;

  for (const point of track) {
    const timeMs = Date.parse(point.t);
    const intervalS = (timeMs - previousTimeMs) / 1000;
    const isNewSegment = point.segmentIndex !== previousSegmentIndex;
    if (isNewSegment || intervalS > MAX_SAMPLE_INTERVAL_S) {
      samples.push({ x: movingTimeS, y: null, position: point });
    }
    movingTimeS += isNewSegment ? 0 : intervalS;
    const previousSample = samples.at(-1);
    const isRepeat =
      previousSample?.y === point.hr &&
      movingTimeS - previousSample.x < SENSOR_INTERVAL_S;
    if (!isRepeat) {
      samples.push({ x: movingTimeS, y: point.hr, position: point });
    }
    previousTimeMs = timeMs;
    previousSegmentIndex = point.segmentIndex;
  }
  return samples;
}
