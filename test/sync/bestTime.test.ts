import { findWatchRoute } from '../../src/database/watch/watchRouteRepository';
import { saveRouteChanges } from '../../src/lib/routes/saveRoute';
import { deleteSession } from '../../src/lib/sessions/deleteSession';
import { createCheckpoint, createRoute } from '../factories/routes';
import { createSession } from '../factories/sessions';
import { waitForSync } from '../waitForSync';
import { TestDevicePair } from './TestDevicePair';

const route = createRoute();
const bestSession = createSession(route, { routeDurationS: 500 });
const slowerSession = createSession(route, { routeDurationS: 600 });

let devices: TestDevicePair;

beforeEach(async () => {
  devices = await TestDevicePair.startWithSentRoute(route, {
    sessions: [
      { session: bestSession, route, track: [] },
      { session: slowerSession, route, track: [] },
    ],
  });
});

it('sends the best profile with the route', async () => {
  expect(await readWatchProfile()).toEqual([0, 500]);
});

it('sends the profile of a new best session', async () => {
  await devices.saveSession(route, { routeDurationS: 400 });

  expect(await readWatchProfile()).toEqual([0, 400]);
});

it('does not send the route again for a slower session', async () => {
  const send = jest.spyOn(devices.phone.watchLink, 'send');

  await devices.saveSession(route, { routeDurationS: 700 });

  expect(send.mock.calls.map(([message]) => message.type)).toEqual(['ack']);
});

it('sends the next best profile when the best session is deleted', async () => {
  await deleteSession(devices.phone, bestSession);

  expect(await readWatchProfile()).toEqual([0, 600]);
});

it('keeps the profile when the route is renamed', async () => {
  await saveRouteChanges(devices.phone, route.id, { ...route, name: 'Other' });

  expect(await readWatchProfile()).toEqual([0, 500]);
});

it('clears the profile when a point is moved', async () => {
  const points = [route.points[0], createCheckpoint({ lng: 0.02 })];

  await saveRouteChanges(devices.phone, route.id, { ...route, points });

  expect(await readWatchProfile()).toBeNull();
});

async function readWatchProfile() {
  await waitForSync();
  const watchRoute = await findWatchRoute(devices.watch.database, route.id);
  return watchRoute?.bestProgressProfile;
}
