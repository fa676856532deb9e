import { findRoute } from '../../src/database/phone/routeRepository';
import { listOutboxEntries } from '../../src/database/sync/outboxRepository';
import { readWatchSummary } from '../../src/database/sync/watchSummaryRepository';
import { findWatchRoute } from '../../src/database/watch/watchRouteRepository';
import { deleteRoute } from '../../src/lib/routes/deleteRoute';
import { saveRouteChanges } from '../../src/lib/routes/saveRoute';
import {
  removeRouteFromWatch,
  sendRouteToWatch,
} from '../../src/lib/sync/watchRoutes';
import { createTestPhone } from '../createTestPhone';
import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../factories/routes';
import { TestDevicePair } from './TestDevicePair';

const route = createRoute({ name: 'Version 1' });
const secondVersion = { ...route, name: 'Version 2' };

describe('route status', () => {
  it('is waiting while the watch is out of range', async () => {
    const devices = await TestDevicePair.start({ routes: [route] });
    devices.channel.setStatus('outOfRange');

    await devices.sendRoute(route.id);

    expect(await devices.readRouteStatus(route.id)).toBe('waiting');
  });

  it('is sent until the ack arrives', async () => {
    const devices = await TestDevicePair.start({ routes: [route] });
    devices.channel.injectFault('ack', 'drop');

    await devices.sendRoute(route.id);

    expect(await devices.readRouteStatus(route.id)).toBe('sent');
  });

  it('is onWatch after the ack', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);

    expect(await devices.readRouteStatus(route.id)).toBe('onWatch');
  });

  it('sets syncedToWatchAt and leaves updatedAt alone', async () => {
    const { phone } = await TestDevicePair.startWithSentRoute(route);

    expect(await findRoute(phone.database, route.id)).toEqual({
      ...route,
      syncedToWatchAt: '2027-01-09T07:00:00.000Z',
    });
  });

  it('is counted in the watch summary', async () => {
    const routes = [route, createRoute(), createRoute()];
    const devices = await TestDevicePair.startWithSentRoute(route, { routes });
    devices.channel.setStatus('outOfRange');

    await devices.sendRoute(routes[1].id);

    expect(await readWatchSummary(devices.phone.database)).toEqual({
      routeCount: 1,
      waitingRouteCount: 1,
      lastSyncedAt: '2027-01-09T07:00:00.000Z',
    });
  });
});

describe('delivery', () => {
  it('carries 500 points with emoji labels unchanged', async () => {
    const markers = Array.from({ length: 499 }, () =>
      createMarker({ label: '🌲'.repeat(30) }),
    );
    const largeRoute = createRoute({
      points: [createCheckpoint(), ...markers],
    });

    const { watch } = await TestDevicePair.startWithSentRoute(largeRoute);

    const watchRoute = await findWatchRoute(watch.database, largeRoute.id);
    expect(watchRoute?.route).toEqual(largeRoute);
  });

  it('sends a queued route after the phone restarts', async () => {
    const devices = await TestDevicePair.start({ routes: [route] });
    devices.channel.setStatus('outOfRange');
    await devices.sendRoute(route.id);

    await devices.restartPhone();
    devices.channel.setStatus('connected');

    expect(await devices.readWatchRouteNames()).toEqual(['Version 1']);
  });

  it('sends the new version of a route that was sent before', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);

    await saveRouteChanges(devices.phone, route.id, secondVersion);

    expect(await devices.readWatchRouteNames()).toEqual(['Version 2']);
  });

  it('does not send an edited route that was never sent', async () => {
    const devices = await TestDevicePair.start({ routes: [route] });

    await saveRouteChanges(devices.phone, route.id, secondVersion);

    expect(await devices.readWatchRouteNames()).toEqual([]);
  });

  it('rolls an edit back when its message cannot be queued', async () => {
    const { phone } = await TestDevicePair.startWithSentRoute(route);
    await phone.database.executeSql('DROP TABLE outbox');

    const save = saveRouteChanges(phone, route.id, secondVersion);

    await expect(save).rejects.toThrow('outbox');
    expect((await findRoute(phone.database, route.id))?.name).toBe('Version 1');
  });

  it('refuses to queue a route that does not exist', async () => {
    const { phone } = await TestDevicePair.start();

    await expect(sendRouteToWatch(phone, route.id)).rejects.toThrow(RangeError);
    expect(await listOutboxEntries(phone.database)).toEqual([]);
  });

  it('removes a deleted route from the watch', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);

    await deleteRoute(devices.phone, route.id);

    expect(await devices.readWatchRouteNames()).toEqual([]);
  });

  it('removes a route from the watch only', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);

    await removeRouteFromWatch(devices.phone, route.id);

    expect(await devices.readWatchRouteNames()).toEqual([]);
    expect(await devices.readRouteStatus(route.id)).toBe('notSent');
  });
});

describe('ordering', () => {
  it('delivers version 2 when the ack of version 1 arrives after it was queued', async () => {
    const devices = await TestDevicePair.start({ routes: [route] });
    devices.channel.injectFault('ack', 'delay');
    await devices.sendRoute(route.id);
    devices.channel.setStatus('outOfRange');
    await saveRouteChanges(devices.phone, route.id, secondVersion);

    await devices.releaseDelayedChunks();
    await devices.restoreLink();

    expect(await devices.readWatchRouteNames()).toEqual(['Version 2']);
  });

  it('ignores an old upsert that arrives after a newer one', async () => {
    const devices = await startWithDelayedUpsert();
    await saveRouteChanges(devices.phone, route.id, secondVersion);

    await devices.releaseDelayedChunks();

    expect(await devices.readWatchRouteNames()).toEqual(['Version 2']);
  });

  it('ignores an old upsert that arrives after the delete', async () => {
    const devices = await startWithDelayedUpsert();
    await deleteRoute(devices.phone, route.id);

    await devices.releaseDelayedChunks();

    expect(await devices.readWatchRouteNames()).toEqual([]);
  });

  it('acks an ignored upsert', async () => {
    const devices = await startWithDelayedUpsert();
    const [{ messageId }] = await listOutboxEntries(devices.phone.database);
    await deleteRoute(devices.phone, route.id);
    const send = jest.spyOn(devices.watch.watchLink, 'send');

    await devices.releaseDelayedChunks();

    expect(send).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: 'ack', id: messageId }),
    );
  });

  it('applies an edit made after the clock was set back', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);
    devices.phone.fakes.clock.setEpochMs(Date.UTC(2020, 0));

    await saveRouteChanges(devices.phone, route.id, secondVersion);

    expect(await devices.readWatchRouteNames()).toEqual(['Version 2']);
  });

  it('applies an older version from a reinstalled phone whose clock is behind', async () => {
    const devices = await TestDevicePair.startWithSentRoute(route);
    const updatedAt = '2019-01-01T00:00:00.000Z';
    const newPhone = await createTestPhone({
      routes: [{ ...route, name: 'From backup', updatedAt }],
    });
    newPhone.clock.setEpochMs(Date.UTC(2020, 0));
    await devices.restartPhone(newPhone);

    await devices.sendRoute(route.id);

    expect(await devices.readWatchRouteNames()).toEqual(['From backup']);
  });
});

async function startWithDelayedUpsert() {
  const devices = await TestDevicePair.start({ routes: [route] });
  devices.channel.injectFault('route.upsert', 'delay');
  await devices.sendRoute(route.id);
  devices.channel.clearFaults();
  return devices;
}
