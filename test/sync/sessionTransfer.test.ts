import { findRoute } from '../../src/database/phone/routeRepository';
import {
  findSession,
  insertSession,
} from '../../src/database/phone/sessionRepository';
import { readTrack } from '../../src/database/trackRepository';
import { findWatchSession } from '../../src/database/watch/watchSessionRepository';
import { deleteRoute } from '../../src/lib/routes/deleteRoute';
import { deleteSession } from '../../src/lib/sessions/deleteSession';
import { createTestPhone } from '../createTestPhone';
import { createRoute } from '../factories/routes';
import { waitForSync } from '../waitForSync';
import { listIds } from './SyncModel';
import { TestDevicePair } from './TestDevicePair';

const route = createRoute({ name: 'River Run' });

it('stores the session on the phone with the statistics of the watch', async () => {
  const devices = await TestDevicePair.startWithSentRoute(route);

  const { session } = await devices.saveSession(route);

  expect(await findSession(devices.phone.database, session.id)).toEqual({
    ...session,
    status: 'transferred',
  });
});

it('frees the track on the watch after the ack', async () => {
  const devices = await TestDevicePair.startWithSentRoute(route);

  const { session } = await devices.saveSession(route);

  expect(await readTrack(devices.watch.database, session.id)).toEqual([]);
});

it('keeps an unacknowledged track through retries and a restart', async () => {
  const { devices, session, track } = await saveSessionAndLoseAck();

  await devices.runRetries();
  await devices.restartWatch();

  expect(await readTrack(devices.watch.database, session.id)).toEqual(track);
});

it('stores one complete session when the link drops halfway and then the ack is lost', async () => {
  const devices = await TestDevicePair.startWithSentRoute(route);
  const { phone, watch, channel } = devices;
  let chunkCount = 0;
  channel.selectFault = () => (++chunkCount === 3 ? 'disconnect' : null);
  const { session, track } = await devices.saveSession(route, {}, 10_000);
  devices.channel.injectFault('ack', 'drop');
  channel.setStatus('connected');
  await waitForSync();

  await devices.restoreLink();

  const transferred = { ...session, status: 'transferred' };
  expect(await readTrack(phone.database, session.id)).toEqual(track);
  expect(await findSession(phone.database, session.id)).toEqual(transferred);
  expect(await findWatchSession(watch.database, session.id)).toEqual(
    transferred,
  );
});

it('announces a session once when the watch sends it twice', async () => {
  const { devices, session } = await saveSessionAndLoseAck();

  await devices.restoreLink();

  expect(devices.phone.notices).toEqual([
    { type: 'sessionReceived', sessionId: session.id, routeName: 'River Run' },
  ]);
});

describe('a session that was deleted before the watch got its ack', () => {
  it('stays deleted and is acked', async () => {
    const { devices, session } = await saveSessionAndLoseAck();
    await deleteSession(devices.phone, session);

    await devices.restoreLink();

    expect(await listIds(devices.phone.database, 'sessions')).toEqual([]);
    expect(
      await findWatchSession(devices.watch.database, session.id),
    ).toMatchObject({ status: 'transferred' });
  });

  it('does not restore the route that it was deleted with', async () => {
    const { devices } = await saveSessionAndLoseAck();
    await deleteRoute(devices.phone, route.id);

    await devices.restoreLink();

    expect(await findRoute(devices.phone.database, route.id)).toBeNull();
  });

  it('can still be inserted by a restore', async () => {
    const { devices, session, track } = await saveSessionAndLoseAck();
    const { database } = devices.phone;
    await deleteSession(devices.phone, session);

    await insertSession(database, { session, track, route });
    await devices.restoreLink();

    expect(await listIds(database, 'sessions')).toEqual([session.id]);
  });
});

describe('a new session for a route that the phone does not have', () => {
  it('restores a deleted route with that session only', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);
    const { database } = devices.phone;
    await devices.saveSession(route);
    await deleteRoute(devices.phone, route.id);

    const { session } = await devices.saveSession(route);

    expect(await findRoute(database, route.id)).toEqual(route);
    expect(await listIds(database, 'sessions')).toEqual([session.id]);
  });

  it('announces the restored route on a reinstalled phone', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);
    await devices.restartPhone(await createTestPhone());

    await devices.saveSession(route);

    expect(devices.phone.notices).toEqual([
      { type: 'routeRestored', routeName: 'River Run' },
    ]);
  });

  it('removes the restored route from the watch when it is deleted', async () => {
    const devices = await TestDevicePair.start({}, { routes: [route] });
    await devices.saveSession(route);

    await deleteRoute(devices.phone, route.id);

    expect(await devices.readWatchRouteNames()).toEqual([]);
  });
});

describe('with full storage on the phone', () => {
  it('stores nothing and sends no ack', async () => {
    const { devices, session } = await saveSessionForFullPhone();

    expect(await listIds(devices.phone.database, 'sessions')).toEqual([]);
    expect(
      await findWatchSession(devices.watch.database, session.id),
    ).toMatchObject({ status: 'completed' });
  });

  it('announces the failure once across retries', async () => {
    const { devices } = await saveSessionForFullPhone();

    await devices.runRetries();

    expect(devices.phone.notices).toEqual([{ type: 'storageFull' }]);
  });

  it('stores the session from the inbox at the next launch with free space', async () => {
    const { devices, session, track } = await saveSessionForFullPhone();
    devices.channel.setStatus('outOfRange');
    devices.phone.fakes.storage.setDiskFull(false);

    await devices.restartPhone();
    await waitForSync();

    expect(await readTrack(devices.phone.database, session.id)).toEqual(track);
  });
});

async function saveSessionAndLoseAck() {
  const devices = await TestDevicePair.startWithSentRoute(route);
  devices.channel.injectFault('ack', 'drop');
  return { devices, ...(await devices.saveSession(route)) };
}

async function saveSessionForFullPhone() {
  const devices = await TestDevicePair.startWithSentRoute(route);
  devices.phone.fakes.storage.setDiskFull(true);
  return { devices, ...(await devices.saveSession(route, {}, 3000)) };
}
