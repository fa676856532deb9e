import fc from 'fast-check';
import type { Route } from '../../src/domain/routes/types';
import { THEME_PREFERENCES } from '../../src/domain/settings/types';
import { DISTANCE_UNITS } from '../../src/domain/units/distance';
import { createCheckpoint, createMarker, createRoute } from './routes';
import { createSession, createTrack } from './sessions';

const createDecimalArbitrary = (maxMagnitude: number, scale: number) =>
  fc
    .integer({ min: -maxMagnitude * scale, max: maxMagnitude * scale })
    .map(units => units / scale);

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 20 })
  .filter(text => text.trim() !== '');

const positionFields = {
  lat: createDecimalArbitrary(85, 1e7),
  lng: createDecimalArbitrary(180, 1e7),
  elevationM: fc.option(createDecimalArbitrary(4000, 10)),
};

const pointArbitrary = fc.record({
  ...positionFields,
  label: fc.option(textArbitrary),
});

const routeArbitrary = fc
  .record({
    name: textArbitrary,
    tags: fc.array(textArbitrary, { maxLength: 3 }),
    loop: fc.boolean(),
    checkpoints: fc.array(pointArbitrary, { minLength: 2 }),
    markers: fc.array(pointArbitrary, { maxLength: 2 }),
  })
  .map(({ checkpoints, markers, ...fields }) =>
    createRoute({
      ...fields,
      points: [
        ...checkpoints.map(createCheckpoint),
        ...markers.map(createMarker),
      ],
    }),
  );

const trackArbitrary = fc.array(
  fc.record({
    ...positionFields,
    hr: fc.option(fc.integer({ min: 1, max: 255 })),
    segmentIndex: fc.nat(2),
  }),
);

/** The first session follows an earlier version of its route. */
function selectRouteCopy(route: Route, sessionIndex: number) {
  return sessionIndex === 0
    ? { ...route, loop: !route.loop, updatedAt: '2026-12-01T08:00:00.000Z' }
    : route;
}

const routeWithSessionsArbitrary = fc
  .tuple(routeArbitrary, fc.array(trackArbitrary, { maxLength: 3 }))
  .map(([route, tracks]) => ({
    route,
    sessions: tracks.map((points, sessionIndex) => {
      const routeCopy = selectRouteCopy(route, sessionIndex);
      const session = createSession(routeCopy);
      return {
        session,
        route: routeCopy,
        track: createTrack(session, points.length, index => points[index]),
      };
    }),
  }));

const settingsArbitrary = fc.record({
  unit: fc.constantFrom(...DISTANCE_UNITS),
  themePreference: fc.constantFrom(...THEME_PREFERENCES),
  diagnosticsEnabled: fc.boolean(),
  lastMapRegion: fc.option(
    fc.record({
      lat: positionFields.lat,
      lng: positionFields.lng,
      zoom: fc.nat(20),
    }),
  ),
});

export const phoneDataArbitrary = fc
  .tuple(
    fc.array(routeWithSessionsArbitrary, { maxLength: 4 }),
    settingsArbitrary,
  )
  .map(([entries, settings]) => ({
    routes: entries.map(entry => entry.route),
    sessions: entries.flatMap(entry => entry.sessions),
    settings,
  }));
