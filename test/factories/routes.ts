import { applyPlanarOffset } from '../../src/domain/geometry/positions';
import type { LatLng } from '../../src/domain/geometry/types';
import { computeRouteDistanceM } from '../../src/domain/routes/routePath';
import type { Route, RoutePoint } from '../../src/domain/routes/types';
import { createSequentialId } from './ids';

/** A position in meters east and north of latitude 0, longitude 0. */
export function createPosition(eastM: number, northM: number): LatLng {
  return applyPlanarOffset({ lat: 0, lng: 0 }, { eastM, northM });
}

export function createCheckpoint(
  overrides: Partial<RoutePoint> = {},
): RoutePoint {
  return {
    id: createSequentialId(),
    order: 0,
    kind: 'checkpoint',
    lat: 0,
    lng: 0,
    emoji: null,
    label: null,
    elevationM: null,
    ...overrides,
  };
}

export function createWaypoint(
  overrides: Partial<RoutePoint> = {},
): RoutePoint {
  return createCheckpoint({ kind: 'waypoint', ...overrides });
}

export function createMarker(overrides: Partial<RoutePoint> = {}): RoutePoint {
  return createCheckpoint({ kind: 'marker', emoji: '💧', ...overrides });
}

/** By default, a straight route of 1,111.95 m along the equator. */
export function createRoute(overrides: Partial<Route> = {}): Route {
  const {
    loop = false,
    points = [createCheckpoint(), createCheckpoint({ lng: 0.01 })],
  } = overrides;
  return {
    id: createSequentialId(),
    name: 'River Run',
    tags: [],
    totalDistanceM: computeRouteDistanceM({ points, loop }),
    createdAt: '2027-01-01T08:00:00.000Z',
    updatedAt: '2027-01-01T08:00:00.000Z',
    syncedToWatchAt: null,
    ...overrides,
    loop,
    points: points.map((point, order) => ({ ...point, order })),
  };
}

/** A 2 km loop of four checkpoints, counterclockwise from the origin. */
export function createSquareRoute(overrides: Partial<Route> = {}): Route {
  return createRoute({
    name: 'Square',
    loop: true,
    points: [
      createCheckpoint(createPosition(0, 0)),
      createCheckpoint(createPosition(500, 0)),
      createCheckpoint(createPosition(500, 500)),
      createCheckpoint(createPosition(0, 500)),
    ],
    ...overrides,
  });
}
