import type { Route } from '../../src/domain/routes/types';
import type {
  RecordedSession,
  Session,
  TrackPoint,
} from '../../src/domain/sessions/types';
import { createSequentialId } from './ids';
import { createPosition } from './routes';

/** By default, a session that finished `route` in ten minutes at a constant speed. */
export function createSession(
  route: Route,
  overrides: Partial<Session> = {},
): Session {
  const {
    startAt = '2027-01-09T07:00:00.000Z',
    movingDurationS = 600,
    routeDurationS = movingDurationS,
  } = overrides;
  return {
    id: createSequentialId(),
    routeId: route.id,
    routeVersion: route.updatedAt,
    startAt,
    endAt: new Date(Date.parse(startAt) + movingDurationS * 1000).toISOString(),
    utcOffsetMinutes: 0,
    movingDurationS,
    distanceM: route.totalDistanceM,
    avgHr: 150,
    minHr: 120,
    maxHr: 170,
    pointsReached: route.points.length,
    routeDurationS,
    checkpointSplits: [],
    progressProfile: routeDurationS === null ? [] : [0, routeDurationS],
    status: 'completed',
    source: 'watch',
    ...overrides,
  };
}

/** By default, one point a second heading east from the origin at 3 m/s. */
export function createTrack(
  session: Session,
  pointCount: number,
  getOverrides: (index: number) => Partial<TrackPoint> = () => ({}),
): TrackPoint[] {
  const startMs = Date.parse(session.startAt);
  return Array.from({ length: pointCount }, (_, index) => ({
    sessionId: session.id,
    t: new Date(startMs + index * 1000).toISOString(),
    lat: 0,
    lng: Number(createPosition(index * 3, 0).lng.toFixed(7)),
    elevationM: 20,
    accuracyM: 5,
    hr: 150,
    segmentIndex: 0,
    ...getOverrides(index),
  }));
}

/** The track has 101 points and leads 300 m east from the origin. */
export function createRecordedSession(
  route: Route,
  overrides: Partial<Session> = {},
  getPointOverrides?: (index: number) => Partial<TrackPoint>,
): RecordedSession {
  const session = createSession(route, overrides);
  return {
    session,
    route,
    track: createTrack(session, 101, getPointOverrides),
  };
}
