import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../factories/routes';
import type { SqlJsStorage } from '../fakes/SqlJsStorage';
import { pressControl } from '../pressControl';
import { renderPairedApps } from '../renderPairedApps';
import { moveRenderedWatch, startRoute } from '../renderWatchApp';

const route = createRoute({
  name: 'River Run',
  points: [createCheckpoint(), createCheckpoint(createPosition(200, 0))],
});

/** Leaves the phone on Route detail and the watch on the Route picker. */
async function saveSessionOutOfRange() {
  const apps = await renderPairedApps({ routes: [route] });
  await pressControl(/River Run/);
  await pressControl('Send to watch');
  await apps.setLinkStatus('outOfRange');
  await startRoute(route);
  await moveRenderedWatch(apps.watch, route.points);
  await pressControl('End session');
  await pressControl('Save');
  return apps;
}

function readSessionStatuses({ sqlite }: SqlJsStorage) {
  return sqlite.exec('SELECT status FROM sessions')[0].values.flat();
}

it('keeps the session on the watch while the phone is unreachable', async () => {
  const { phoneScreen, watchScreen } = await saveSessionOutOfRange();

  expect(watchScreen.getByText('1 session to send')).toBeOnTheScreen();
  expect(phoneScreen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('lists the session under its route as transferred after reconnecting', async () => {
  const { phone, phoneScreen, setLinkStatus } = await saveSessionOutOfRange();

  await setLinkStatus('connected');

  expect(phoneScreen.getAllByRole('checkbox')).toHaveLength(1);
  expect(phoneScreen.getByText('Session received')).toBeOnTheScreen();
  expect(readSessionStatuses(phone.storage)).toEqual(['transferred']);
});

it('lists the session once when a lost ack makes the watch send it again', async () => {
  const { watch, channel, phoneScreen, watchScreen, setLinkStatus } =
    await saveSessionOutOfRange();
  channel.injectFault('ack', 'drop');
  await setLinkStatus('connected');
  await setLinkStatus('outOfRange');
  channel.clearFaults();

  await setLinkStatus('connected');

  expect(phoneScreen.getAllByRole('checkbox')).toHaveLength(1);
  expect(watchScreen.queryByText('1 session to send')).toBeNull();
  expect(readSessionStatuses(watch.storage)).toEqual(['transferred']);
});
