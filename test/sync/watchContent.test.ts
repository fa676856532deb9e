import { findRoute } from '../../src/database/phone/routeRepository';
import { readSettings } from '../../src/database/settingsRepository';
import { saveNewRoutes } from '../../src/lib/routes/saveRoute';
import { saveSettings } from '../../src/lib/settings/saveSettings';
import {
  removeRouteFromWatch,
  resyncAllRoutes,
} from '../../src/lib/sync/watchRoutes';
import { createTestPhone } from '../createTestPhone';
import { createTestWatch } from '../createTestWatch';
import { createRoute } from '../factories/routes';
import { waitForSync } from '../waitForSync';
import { TestDevicePair } from './TestDevicePair';

const sentRoute = createRoute({ name: 'Sent' });
const unsentRoute = createRoute({ name: 'Unsent' });
const routes = [sentRoute, unsentRoute];

describe('settings', () => {
  it('sends a changed unit', async () => {
    const devices = await TestDevicePair.start();

    await saveSettings(devices.phone, { unit: 'mi' });

    expect(await readWatchUnit(devices)).toBe('mi');
  });

  it('turns off the log of the watch with the diagnostics switch', async () => {
    const { phone, watch } = await TestDevicePair.start();
    await saveSettings(phone, { diagnosticsEnabled: false });
    await waitForSync();

    watch.diagnostics.logEvent('Sensor failed');

    expect(watch.diagnostics.getEntries()).toEqual([]);
  });

  it('sends nothing for a setting that only the phone uses', async () => {
    const { phone } = await TestDevicePair.start();
    const send = jest.spyOn(phone.watchLink, 'send');

    await saveSettings(phone, { themePreference: 'dark' });
    await waitForSync();

    expect(send).not.toHaveBeenCalled();
  });
});

describe('resync', () => {
  it('makes the routes of the watch equal to those of the phone', async () => {
    const devices = await TestDevicePair.start(
      { routes },
      { routes: [createRoute({ name: 'Unknown' })] },
    );

    await resyncAllRoutes(devices.phone);

    expect(await devices.readWatchRouteNames()).toEqual(['Sent', 'Unsent']);
  });

  it('sends the settings', async () => {
    const devices = await TestDevicePair.start();
    await devices.restartPhone(
      await createTestPhone({ settings: { unit: 'm' } }),
    );

    await resyncAllRoutes(devices.phone);

    expect(await readWatchUnit(devices)).toBe('m');
  });

  it('keeps known routes on the watch while their upserts are pending', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);
    devices.channel.injectFault('route.upsert', 'drop');

    await resyncAllRoutes(devices.phone);

    expect(await devices.readWatchRouteNames()).toEqual(['Sent']);
  });

  it('keeps a route that overtook the manifest', async () => {
    const devices = await TestDevicePair.start();
    devices.channel.injectFault('route.manifest', 'delay');
    await resyncAllRoutes(devices.phone);
    await waitForSync();
    const [route] = await saveNewRoutes(devices.phone, [sentRoute]);
    await devices.sendRoute(route.id);

    await devices.releaseDelayedChunks();

    expect(await devices.readWatchRouteNames()).toEqual(['Sent']);
  });

  it('removes the routes of an earlier installation whose clock was ahead', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);
    const newPhone = await createTestPhone({ routes: [unsentRoute] });
    newPhone.clock.setEpochMs(Date.UTC(2020, 0));
    await devices.restartPhone(newPhone);

    await resyncAllRoutes(devices.phone);

    expect(await devices.readWatchRouteNames()).toEqual(['Unsent']);
  });

  it('sends more routes than one SQL statement can queue', async () => {
    const devices = await TestDevicePair.start({
      routes: Array.from({ length: 250 }, () => createRoute()),
    });

    await resyncAllRoutes(devices.phone);

    expect(await devices.readWatchRouteNames()).toHaveLength(250);
  });
});

describe('installation ids', () => {
  it('sends a new watch the routes of the previous one', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute, {
      routes,
    });

    await devices.restartWatch(await createTestWatch());

    expect(await devices.readWatchRouteNames()).toEqual(['Sent']);
  });

  it('sends a new watch the settings', async () => {
    const devices = await TestDevicePair.start({ settings: { unit: 'mi' } });

    await devices.restartWatch(await createTestWatch());

    expect(await readWatchUnit(devices)).toBe('mi');
  });

  it('clears syncedToWatchAt until the new watch has the route', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);
    devices.channel.injectFault('route.upsert', 'drop');

    await devices.restartWatch(await createTestWatch());
    await waitForSync();

    const route = await findRoute(devices.phone.database, sentRoute.id);
    expect(route?.syncedToWatchAt).toBeNull();
  });

  it('removes a route that was taken off while another watch was in use', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);
    const firstWatch = devices.watch.fakes;
    await devices.restartWatch(await createTestWatch());
    await removeRouteFromWatch(devices.phone, sentRoute.id);
    await waitForSync();

    await devices.restartWatch(firstWatch);

    expect(await devices.readWatchRouteNames()).toEqual([]);
  });

  it('sends only an ack when the same watch restarts', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);
    const send = jest.spyOn(devices.phone.watchLink, 'send');

    await devices.restartWatch();
    await waitForSync();

    expect(send.mock.calls.map(([message]) => message.type)).toEqual(['ack']);
  });

  it('leaves the routes on the watch after the phone is reinstalled', async () => {
    const devices = await TestDevicePair.startWithSentRoute(sentRoute);

    await devices.restartPhone(await createTestPhone());
    await devices.restartWatch();

    expect(await devices.readWatchRouteNames()).toEqual(['Sent']);
  });
});

async function readWatchUnit(devices: TestDevicePair) {
  await waitForSync();
  return (await readSettings(devices.watch.database)).unit;
}
