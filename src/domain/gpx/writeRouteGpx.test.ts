import fc from 'fast-check';
import {
  createCheckpoint,
  createMarker,
  createRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { importGpx } from '../../../test/importGpx';
import { parseGpxFeatures } from '../../../test/parseGpxFeatures';
import type { RouteDraft } from '../routes/types';
import { writeRouteGpx } from './writeRouteGpx';

const ROUTE = createRoute({
  name: 'Tea  & "<cake>"',
  tags: ['run', 'a & b'],
  loop: true,
  points: [
    createWaypoint({ lat: 1, lng: 1 }),
    createMarker({ lat: 1.5, lng: 1.25, emoji: '👨‍👩‍👧', label: 'Fans' }),
    createCheckpoint({ lat: 2, lng: 1, label: 'Top' }),
    createWaypoint({ lat: 3, lng: 1 }),
  ],
});

function selectContent({ name, tags, loop, points }: RouteDraft) {
  // Adding 0 turns -0 into 0, which `toEqual` tells apart.
  const pointFields = points.map(
    ({ kind, lat, lng, elevationM, emoji, label }) => [
      kind,
      lat + 0,
      lng + 0,
      elevationM,
      emoji,
      label,
    ],
  );
  return { name, tags, loop, pointFields };
}

describe('read by an independent parser', () => {
  it('has the path as a closed line', () => {
    const [line] = parseGpxFeatures(writeRouteGpx(ROUTE));

    expect(line).toMatchObject({
      properties: { name: ROUTE.name },
      geometry: {
        coordinates: [
          [1, 1],
          [1, 2],
          [1, 3],
          [1, 1],
        ],
      },
    });
  });

  it('has each marker as a named point', () => {
    const [, ...markers] = parseGpxFeatures(writeRouteGpx(ROUTE));

    expect(markers).toMatchObject([
      {
        properties: { name: '👨‍👩‍👧 Fans' },
        geometry: { coordinates: [1.25, 1.5] },
      },
    ]);
  });
});

describe('imported again', () => {
  it('has the same name, tags, loop, kinds, emoji and labels', () => {
    const drafts = importGpx(writeRouteGpx(ROUTE));

    expect(drafts.map(selectContent)).toEqual([selectContent(ROUTE)]);
  });

  it('is unchanged for any points', () => {
    const fields = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
      elevationM: fc.option(fc.double({ min: 1, max: 8000, noNaN: true })),
      label: fc.string({ maxLength: 30 }).map(label => label.trim() || null),
    });
    const point = fc.oneof(
      ...[createCheckpoint, createWaypoint, createMarker].map(createPoint =>
        fields.map(createPoint),
      ),
    );
    const routes = fc
      .tuple(
        fields.map(createWaypoint),
        fc.array(point, { minLength: 1 }),
        fc.boolean(),
      )
      .map(([first, others, loop]) =>
        createRoute({ points: [first, ...others], loop }),
      );

    fc.assert(
      fc.property(routes, route => {
        expect(selectContent(importGpx(writeRouteGpx(route))[0])).toEqual(
          selectContent(route),
        );
      }),
      { seed: 7 },
    );
  });

  it('follows the track when another tool moved a point and kept the extension', () => {
    const text = writeRouteGpx(ROUTE).replace('lat="3.0000000"', 'lat="4"');

    expect(importGpx(text)[0].points[1].lat).toBe(4);
  });

  it('follows the wpt when another tool renamed it and kept the extension', () => {
    const text = writeRouteGpx(ROUTE).replace('Fans</name>', 'Family</name>');

    expect(importGpx(text)[0].points.at(-1)?.label).toBe('Family');
  });

  it('converts the track when the extension is invalid', () => {
    const text = writeRouteGpx(ROUTE).replace(
      'kind="waypoint"',
      'kind="other"',
    );

    expect(importGpx(text)[0].points[0].kind).toBe('checkpoint');
  });
});
