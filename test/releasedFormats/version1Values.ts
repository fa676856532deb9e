import type { Route } from '../../src/domain/routes/types';
import type { Session, TrackPoint } from '../../src/domain/sessions/types';
import type { Settings } from '../../src/domain/settings/types';

// What the files in version1/ hold. No factory is used, so that a new default cannot hide a loss.

export const olderRidgeRoute: Route = {
  id: 'ridge',
  name: 'Ridge',
  tags: [],
  points: [
    {
      id: 'start',
      order: 0,
      kind: 'checkpoint',
      lat: 46.5,
      lng: 7.25,
      emoji: null,
      label: null,
      elevationM: 800,
    },
    {
      id: 'bridge',
      order: 1,
      kind: 'checkpoint',
      lat: 46.501,
      lng: 7.25,
      emoji: null,
      label: 'Bridge',
      elevationM: 805.5,
    },
    {
      id: 'bend',
      order: 2,
      kind: 'waypoint',
      lat: 46.502,
      lng: 7.25,
      emoji: null,
      label: null,
      elevationM: null,
    },
    {
      id: 'end',
      order: 3,
      kind: 'checkpoint',
      lat: 46.503,
      lng: 7.25,
      emoji: null,
      label: null,
      elevationM: 812,
    },
  ],
  loop: false,
  totalDistanceM: 333.58,
  createdAt: '2027-01-01T08:00:00.000Z',
  updatedAt: '2027-01-01T08:00:00.000Z',
  syncedToWatchAt: null,
};

export const ridgeRoute: Route = {
  ...olderRidgeRoute,
  name: 'Río Ridge',
  tags: ['Trail'],
  points: [
    ...olderRidgeRoute.points,
    {
      id: 'fountain',
      order: 4,
      kind: 'marker',
      lat: 46.5025,
      lng: 7.2501,
      emoji: '💧',
      label: 'Fountain',
      elevationM: null,
    },
  ],
  updatedAt: '2027-01-03T08:00:00.000Z',
};

export const harborRoute: Route = {
  id: 'harbor',
  name: "Harbor's Edge",
  tags: [],
  points: [
    {
      id: 'pier',
      order: 0,
      kind: 'checkpoint',
      lat: -41.29,
      lng: 174.78,
      emoji: null,
      label: null,
      elevationM: null,
    },
    {
      id: 'beacon',
      order: 1,
      kind: 'checkpoint',
      lat: -41.28,
      lng: 174.78,
      emoji: null,
      label: null,
      elevationM: null,
    },
  ],
  loop: true,
  totalDistanceM: 2223.9,
  createdAt: '2027-01-02T08:00:00.000Z',
  updatedAt: '2027-01-02T08:00:00.000Z',
  syncedToWatchAt: null,
};

const session: Session = {
  id: 'session',
  routeId: 'ridge',
  routeVersion: '2027-01-01T08:00:00.000Z',
  startAt: '2027-01-02T07:00:00.000Z',
  endAt: '2027-01-02T07:02:00.000Z',
  utcOffsetMinutes: 60,
  movingDurationS: 80,
  distanceM: 335.2,
  avgHr: 135,
  minHr: 120,
  maxHr: 150,
  pointsReached: 4,
  routeDurationS: 80,
  checkpointSplits: [
    { pointId: 'bridge', distanceM: 111.19, durationS: 30 },
    { pointId: 'end', distanceM: 222.39, durationS: 50 },
  ],
  progressProfile: [0, 45, 80],
  status: 'transferred',
  source: 'watch',
};

const track: TrackPoint[] = [
  {
    sessionId: 'session',
    t: '2027-01-02T07:00:00.000Z',
    lat: 46.5,
    lng: 7.25,
    elevationM: 800.4,
    accuracyM: 5,
    hr: 120,
    segmentIndex: 0,
  },
  {
    sessionId: 'session',
    t: '2027-01-02T07:00:30.025Z',
    lat: 46.5010003,
    lng: 7.2499987,
    elevationM: null,
    accuracyM: 12,
    hr: null,
    segmentIndex: 0,
  },
  {
    sessionId: 'session',
    t: '2027-01-02T07:02:00.000Z',
    lat: 46.503,
    lng: 7.25,
    elevationM: 812,
    accuracyM: 4,
    hr: 150,
    segmentIndex: 1,
  },
];

const settings: Settings = {
  unit: 'mi',
  themePreference: 'dark',
  diagnosticsEnabled: false,
  lastMapRegion: { lat: 46.5, lng: 7.25, zoom: 14.5 },
};

export const phoneData = {
  routes: [harborRoute, ridgeRoute],
  sessions: [{ session, route: olderRidgeRoute, track }],
  settings,
};
