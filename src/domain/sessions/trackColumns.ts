import type { TrackPoint, TrackPosition } from './types';

const SAMPLE_INTERVAL_MS = 1000;
const UNITS_PER_DEGREE = 1e7;
const DECIMETERS_PER_METER = 10;

/** Consecutive points of one segment. */
interface SegmentRun {
  segmentIndex: number;
  pointCount: number;
}

/**
 * The form of a track in the database, on the link and in backups. Each column holds integers,
 * each the difference from the previous non-null value; the first is the difference from 0.
 */
export interface TrackColumns {
  /** Epoch milliseconds minus 1000 × the point's index, so regular sampling gives zeros. */
  timeDriftMs: number[];
  latE7: number[];
  lngE7: number[];
  elevationDm: (number | null)[];
  accuracyM: number[];
  hr: (number | null)[];
  segmentRuns: SegmentRun[];
}

/** Rounds positions to 7 decimals, elevation to 0.1 m and accuracy to 1 m. */
export function encodeTrack(track: readonly TrackPoint[]): TrackColumns {
  return {
    timeDriftMs: encodeDeltas(
      track.map(
        (point, index) => Date.parse(point.t) - index * SAMPLE_INTERVAL_MS,
      ),
      1,
    ),
    latE7: encodeDeltas(
      track.map(point => point.lat),
      UNITS_PER_DEGREE,
    ),
    lngE7: encodeDeltas(
      track.map(point => point.lng),
      UNITS_PER_DEGREE,
    ),
    elevationDm: encodeDeltas(
      track.map(point => point.elevationM),
      DECIMETERS_PER_METER,
    ),
    accuracyM: encodeDeltas(
      track.map(point => point.accuracyM),
      1,
    ),
    hr: encodeDeltas(
      track.map(point => point.hr),
      1,
    ),
    segmentRuns: encodeSegmentRuns(track),
  };
}

export function decodeTrack(
  columns: TrackColumns,
  sessionId: string,
): TrackPoint[] {
  const timeDriftsMs = decodeDeltas(columns.timeDriftMs, 1);
  const lats = decodeDeltas(columns.latE7, UNITS_PER_DEGREE);
  const lngs = decodeDeltas(columns.lngE7, UNITS_PER_DEGREE);
  const elevationsM = decodeDeltas(columns.elevationDm, DECIMETERS_PER_METER);
  const accuraciesM = decodeDeltas(columns.accuracyM, 1);
  const heartRates = decodeDeltas(columns.hr, 1);
  const segmentIndexes = decodeSegmentRuns(columns.segmentRuns);

  return timeDriftsMs.map((timeDriftMs, index) => ({
    sessionId,
    t: new Date(timeDriftMs + index * SAMPLE_INTERVAL_MS).toISOString(),
    lat: lats[index],
    lng: lngs[index],
    elevationM: elevationsM[index],
    accuracyM: accuraciesM[index],
    hr: heartRates[index],
    segmentIndex: segmentIndexes[index],
  }));
}

/** For drawing only: it skips the other columns, and formats no timestamps. */
export function decodeTrackPositions(columns: TrackColumns): TrackPosition[] {
  const lats = decodeDeltas(columns.latE7, UNITS_PER_DEGREE);
  const lngs = decodeDeltas(columns.lngE7, UNITS_PER_DEGREE);
  return decodeSegmentRuns(columns.segmentRuns).map((segmentIndex, index) => ({
    lat: lats[index],
    lng: lngs[index],
    segmentIndex,
  }));
}

function encodeDeltas<Value extends number | null>(
  values: Value[],
  scale: number,
): (Value | number)[] {
  let previousUnits = 0;
  return values.map(value => {
    if (value === null) {
      return value;
    }
    const delta = Math.round(value * scale) - previousUnits;
    previousUnits += delta;
    return delta;
  });
}

function decodeDeltas<Delta extends number | null>(
  deltas: Delta[],
  scale: number,
): (Delta | number)[] {
  let units = 0;
  return deltas.map(delta => {
    if (delta === null) {
      return delta;
    }
    units += delta;
    return units / scale;
  });
}

function encodeSegmentRuns(track: readonly TrackPoint[]): SegmentRun[] {
  const runs: SegmentRun[] = [];
  let currentRun: SegmentRun | undefined;
  for (const { segmentIndex } of track) {
    if (currentRun?.segmentIndex !== segmentIndex) {
      currentRun = { segmentIndex, pointCount: 0 };
      runs.push(currentRun);
    }
    currentRun.pointCount += 1;
  }
  return runs;
}

function decodeSegmentRuns(runs: SegmentRun[]): number[] {
  return runs.flatMap(run =>
    new Array<number>(run.pointCount).fill(run.segmentIndex),
  );
}
