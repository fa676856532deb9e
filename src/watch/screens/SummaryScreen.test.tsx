import { screen } from '@testing-library/react-native';
import { startTestPhone } from '../../../test/createTestPhone';
import type { WatchData } from '../../../test/createTestWatch';
import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import {
  moveRenderedWatch,
  renderWatchApp,
  renderWatchSession,
} from '../../../test/renderWatchApp';

const route = createRoute({
  points: [createCheckpoint(), createCheckpoint(createPosition(600, 0))],
});

/** Moves `distanceM` along the route at 5 m/s, then presses End. */
async function recordSession(distanceM: number, data?: WatchData) {
  const app = await renderWatchSession(route, data);
  await moveRenderedWatch(
    app.watch,
    [createPosition(0, 0), createPosition(distanceM, 0)],
    { bpm: 158 },
  );
  await pressControl('End');
  return app;
}

it('shows the statistics of the session', async () => {
  await recordSession(600);

  expect(screen.getByText('2:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.60 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('158 avg bpm')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Started 0?7:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ended 0?7:02/)).toBeOnTheScreen();
});

it('shows New best with the route time after beating the best time', async () => {
  await recordSession(600, { bestProgressProfile: [0, 150] });

  expect(screen.getByText('New best 1:55')).toBeOnTheScreen();
});

it('labels a shorter session Partial and not New best', async () => {
  await recordSession(300, { bestProgressProfile: [0, 150] });

  expect(screen.getByLabelText('Route time Partial')).toBeOnTheScreen();
  expect(screen.queryByText(/New best/)).not.toBeOnTheScreen();
});

it('counts a saved session as waiting while the phone is away', async () => {
  await recordSession(300);

  await pressControl('Save');

  expect(screen.getByText('1 session to send')).toBeOnTheScreen();
});

it('confirms that the phone has received a saved session', async () => {
  const { phone } = await startTestPhone({ routes: [route] });
  const { watch } = await recordSession(300);
  await pressControl('Save');

  phone.watchLink.pairWith(watch.watchLink);
  await flushUpdates();

  expect(screen.getByText('Sent to phone')).toBeOnTheScreen();
});

it('asks before saving a session under 30 s', async () => {
  await recordSession(100);

  expect(screen.getByText('Too short – save anyway?')).toBeOnTheScreen();
});

it('keeps the session when Discard is not confirmed', async () => {
  await recordSession(300);
  await pressControl('Discard');

  await pressControl('Keep');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('sends nothing when Discard is confirmed', async () => {
  await recordSession(300);
  await pressControl('Discard');

  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Routes' })).toBeOnTheScreen();
  expect(screen.queryByText(/to send/)).not.toBeOnTheScreen();
});

describe('when Save fails', () => {
  beforeEach(async () => {
    const { watch } = await recordSession(300);
    watch.storage.writeError = new Error('database or disk is full');
    await pressControl('Save');
  });

  it('shows Storage full', () => {
    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });

  it('offers Save again', async () => {
    await pressControl('OK');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

it('shows again after the app was killed', async () => {
  const { watch, killApp } = await recordSession(300);
  await killApp();

  await renderWatchApp(watch);

  expect(screen.getByLabelText('158 avg bpm')).toBeOnTheScreen();
});
