import { createRoute } from '../../../test/factories/routes';
import { areDraftsEqual, buildNextVersion, buildRoute } from './routeVersions';

const route = createRoute({ updatedAt: '2027-01-01T08:00:00.000Z' });

it('numbers the points of a new route in draft order', () => {
  const { points } = buildRoute(
    { ...route, points: [route.points[1], route.points[0]] },
    'id',
    0,
  );

  expect(points.map(point => point.order)).toEqual([0, 1]);
});

it('increases updatedAt when the clock was set back', () => {
  const nextVersion = buildNextVersion(
    route,
    route,
    Date.parse('2020-01-01T00:00:00.000Z'),
  );

  expect(nextVersion.updatedAt).toBe('2027-01-01T08:00:00.001Z');
});

it('treats surrounding spaces in a name as no change', () => {
  expect(areDraftsEqual(route, { ...route, name: ` ${route.name} ` })).toBe(
    true,
  );
});

it('treats closing the loop as a change', () => {
  expect(areDraftsEqual(route, { ...route, loop: true })).toBe(false);
});
