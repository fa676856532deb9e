import { isMarker } from '../routes/routePath';
import { splitTrackSegments } from '../sessions/trackSegments';
import type { RecordedSession, TrackPoint } from '../sessions/types';
import {
  DOCUMENT_END,
  formatDocumentStart,
  formatElevation,
  formatPosition,
} from './gpxElements';
import { normalizeHeartRate } from './gpxValues';

const HEART_RATE_NAMESPACE = {
  prefix: 'gpxtpx',
  uri: 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1',
};
const MAX_CHUNK_POINT_COUNT = 1000;

/** Yields the document in chunks, so that the caller can store each and let the UI run. */
export function* writeSessionGpx({
  session,
  track,
  route,
}: RecordedSession): Generator<string> {
  yield formatDocumentStart({
    name: route.name,
    timestamp: session.startAt,
    markers: route.points.filter(isMarker),
    extensionNamespace: HEART_RATE_NAMESPACE,
  });
  for (const segment of splitTrackSegments(track)) {
    // Garmin Connect is reported to reject a `trkseg` with one point.
    yield* writeSegment(
      segment.length === 1 ? [segment[0], segment[0]] : segment,
    );
  }
  yield DOCUMENT_END;
}

function* writeSegment(points: readonly TrackPoint[]): Generator<string> {
  yield '<trkseg>\n';
  for (let index = 0; index < points.length; index += MAX_CHUNK_POINT_COUNT) {
    yield points
      .slice(index, index + MAX_CHUNK_POINT_COUNT)
      .map(formatTrackPoint)
      .join('');
  }
  yield '</trkseg>\n';
}

function formatTrackPoint(point: TrackPoint): string {
  const elevation = formatElevation(point.elevationM);
  const heartRate = formatHeartRate(point.hr);
  return `<trkpt ${formatPosition(point)}>${elevation}<time>${point.t}</time>${heartRate}</trkpt>\n`;
}

function formatHeartRate(hr: number | null): string {
  const bpm = hr === null ? null : normalizeHeartRate(hr);
  return bpm === null
    ? ''
    : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
}
