import { startTestPhone } from '../../../test/createTestPhone';
import { createCheckpoint, createRoute } from '../../../test/factories/routes';
import { listRouteIds } from '../../database/phone/routeRepository';
import { saveNewRoutes, saveRouteChanges } from './saveRoute';

const route = createRoute({ updatedAt: '2027-01-01T08:00:00.000Z' });

it('keeps updatedAt when a save changes nothing', async () => {
  const { runtime } = await startTestPhone({ routes: [route] });

  const savedRoute = await saveRouteChanges(runtime, route.id, route);

  expect(savedRoute.updatedAt).toBe('2027-01-01T08:00:00.000Z');
});

it('sets updatedAt to the current time when a save changes the name', async () => {
  const { runtime } = await startTestPhone({ routes: [route] });

  const savedRoute = await saveRouteChanges(runtime, route.id, {
    ...route,
    name: 'Renamed',
  });

  expect(savedRoute.updatedAt).toBe('2027-01-09T07:00:00.000Z');
});

it('stores no route when one draft has a label that a restore would refuse', async () => {
  const { runtime } = await startTestPhone();
  const points = [...route.points, createCheckpoint({ label: 'a'.repeat(31) })];

  await expect(
    saveNewRoutes(runtime, [route, { ...route, points }]),
  ).rejects.toThrow('label');

  expect(await listRouteIds(runtime.database)).toEqual([]);
});
