import {
  ROUTE_POINT_KINDS,
  type Route,
  type RoutePoint,
} from '../../../src/domain/routes/types';
import type { Session, TrackPoint } from '../../../src/domain/sessions/types';
import type { PhoneMessageBody } from '../../../src/domain/sync/messages';

// WatchCore's InteropData.swift has the same values.

const START_MS = Date.parse('2027-01-09T07:00:00.000Z');

export const route: Route = {
  id: 'route',
  name: 'Taveuni "180°" 🏝',
  tags: ['Trail', 'Île'],
  points: Array.from({ length: 500 }, (_, index) => createRoutePoint(index)),
  loop: true,
  totalDistanceM: 5321.123456789,
  createdAt: createTimestamp(0),
  updatedAt: createTimestamp(7),
  syncedToWatchAt: null,
};

const phoneMessageBodies: PhoneMessageBody[] = [
  { type: 'route.manifest', routeIds: [route.id, 'deleted'] },
  { type: 'settings.update', unit: 'mi', diagnosticsEnabled: false },
  { type: 'route.upsert', route, bestProgressProfile: [0, 700.5, 1490] },
  { type: 'route.delete', id: 'deleted' },
];

export const phoneMessages = phoneMessageBodies.map((body, index) => ({
  messageId: `message-${index}`,
  queuedAt: createTimestamp(index),
  ...body,
}));

export const session: Session = {
  id: 'session',
  routeId: route.id,
  routeVersion: route.updatedAt,
  startAt: createTimestamp(0),
  endAt: createTimestamp(1_560_999),
  utcOffsetMinutes: 720,
  movingDurationS: 1500,
  distanceM: 0.1 + 5340.2,
  avgHr: 149,
  minHr: 120,
  maxHr: 179,
  pointsReached: 139,
  routeDurationS: null,
  checkpointSplits: [{ pointId: 'point-3', distanceM: 1e-7, durationS: 21 }],
  progressProfile: [],
  status: 'completed',
  source: 'watch',
};

/** Crosses 180°, and pauses for a minute. */
export const track = Array.from({ length: 1500 }, (_, index) =>
  createTrackPoint(index),
);

function createRoutePoint(index: number): RoutePoint {
  const kind = ROUTE_POINT_KINDS[index % 3];
  return {
    id: `point-${index}`,
    order: index,
    kind,
    lat: (-168_000_000 + 1237 * index) / 1e7,
    lng: computeLng(2221 * index),
    emoji: kind === 'marker' ? '🚴‍♀️' : null,
    label: kind === 'marker' ? `山 <é> /\\\n${index}` : null,
    elevationM: kind === 'waypoint' ? (index - 100) / 10 : null,
  };
}

function createTrackPoint(index: number): TrackPoint {
  const segmentIndex = Math.floor(index / 1000);
  const elapsedMs = 1000 * index + ((37 * index) % 200) + 60_000 * segmentIndex;
  return {
    sessionId: session.id,
    t: createTimestamp(elapsedMs),
    lat: (-168_000_000 + 173 * index) / 1e7,
    lng: computeLng(311 * index),
    elevationM: index % 50 === 0 ? null : ((index % 400) - 100) / 10,
    accuracyM: 3 + (index % 48),
    hr: index < 20 ? null : 120 + (index % 60),
    segmentIndex,
  };
}

function computeLng(offsetE7: number) {
  const lngE7 = 1_799_900_000 + offsetE7;
  return (lngE7 > 180e7 ? lngE7 - 360e7 : lngE7) / 1e7;
}

function createTimestamp(elapsedMs: number) {
  return new Date(START_MS + elapsedMs).toISOString();
}
