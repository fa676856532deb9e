import { act, screen, within } from '@testing-library/react-native';
import type { WatchData } from '../../../test/createTestWatch';
import {
  createCheckpoint,
  createMarker,
  createPosition,
  createRoute,
  createSquareRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import {
  advanceWatchTime,
  moveRenderedWatch,
  renderWatchSession,
  setAppState,
} from '../../../test/renderWatchApp';
import type { Route } from '../../domain/routes/types';

const straightRoute = createRoute({
  points: [
    createCheckpoint(),
    createCheckpoint({ ...createPosition(200, 0), label: 'Bridge' }),
    createMarker({ ...createPosition(400, 20), label: 'Water' }),
    createCheckpoint(createPosition(600, 0)),
    createCheckpoint(createPosition(2000, 0)),
  ],
});

/** Starts `route` and moves east from the origin at 5 m/s. */
async function moveEast(route: Route, distanceM: number, data?: WatchData) {
  const { watch } = await renderWatchSession(route, data);
  await moveRenderedWatch(
    watch,
    [createPosition(0, 0), createPosition(distanceM, 0)],
    { bpm: 156 },
  );
  return watch;
}

function getBanner() {
  return screen.getByTestId('navigation-banner');
}

describe('the banner', () => {
  it('announces a turn with its distance', async () => {
    await moveEast(createSquareRoute(), 460);

    expect(getBanner()).toHaveTextContent('40 mTurn left');
  });

  it('names two close turns in order', async () => {
    const points = [
      [0, 0],
      [200, 0],
      [200, 8],
      [400, 8],
    ].map(([eastM, northM]) => createWaypoint(createPosition(eastM, northM)));

    await moveEast(createRoute({ points }), 160);

    expect(screen.getByText('Left, then right')).toBeOnTheScreen();
  });

  it('keeps the turn visible when its checkpoint is reached', async () => {
    await moveEast(createSquareRoute(), 480);

    expect(within(getBanner()).getByText('Turn left')).toBeOnTheScreen();
    expect(screen.getByText(/^1:3\d · Checkpoint 1$/)).toBeOnTheScreen();
  });

  it('announces a checkpoint with its number, label and split', async () => {
    await moveEast(straightRoute, 185);

    expect(getBanner()).toHaveTextContent(/^1 of 2Bridge · 0:3\d$/);
  });

  it('announces a marker with its emoji and label', async () => {
    await moveEast(straightRoute, 360);

    expect(getBanner()).toHaveTextContent('💧40 mWater');
  });

  it('counts down in feet with the unit miles', async () => {
    await moveEast(straightRoute, 100, { unit: 'mi' });

    expect(getBanner()).toHaveTextContent('328 ftBridge');
  });

  it('points to the start until the line is joined', async () => {
    const { watch } = await renderWatchSession(straightRoute);

    await moveRenderedWatch(watch, [
      createPosition(0, 400),
      createPosition(0, 300),
    ]);

    expect(getBanner()).toHaveTextContent('300 mTo start');
  });

  it('warns of the wrong way', async () => {
    const watch = await moveEast(createRoute(), 300);

    await moveRenderedWatch(watch, [
      createPosition(300, 0),
      createPosition(200, 0),
    ]);

    expect(screen.getByText('Wrong way')).toBeOnTheScreen();
  });

  it('shows Weak GPS after 10 s without a fix', async () => {
    const watch = await moveEast(straightRoute, 100);

    await advanceWatchTime(watch, 10);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  it('offers End at the finish', async () => {
    await moveEast(createRoute(), 1110);

    await pressControl('End session');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('the figures', () => {
  it('shows elapsed time, distance and heart rate', async () => {
    await moveEast(straightRoute, 350);

    expect(screen.getByLabelText('1:10, 0.35 km, 156 bpm')).toBeOnTheScreen();
  });

  it('keeps the time running and drops the heart rate when the sensors stop', async () => {
    const watch = await moveEast(straightRoute, 100);

    await advanceWatchTime(watch, 16);

    expect(screen.getByLabelText('0:36, 0.10 km, —')).toBeOnTheScreen();
  });

  it('excludes a pause from the time', async () => {
    const watch = await moveEast(straightRoute, 100);
    await pressControl('Pause');
    await advanceWatchTime(watch, 60);

    await pressControl('Resume');
    await advanceWatchTime(watch, 3);

    expect(screen.getByLabelText(/^0:23, /)).toBeOnTheScreen();
  });

  it.each([
    [600, '0:30 ahead of best'],
    [400, 'Level with best'],
    [300, '0:15 behind best'],
  ])(
    'compares with a best time of %d s as "%s"',
    async (bestDurationS, expectedText) => {
      await moveEast(straightRoute, 300, {
        bestProgressProfile: [0, bestDurationS],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows Storage full while guidance continues', async () => {
    const watch = await moveEast(straightRoute, 50);
    watch.storage.writeError = new Error('database or disk is full');

    await moveRenderedWatch(watch, [
      createPosition(50, 0),
      createPosition(120, 0),
    ]);

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent('80 mBridge');
  });

  it('does not render in the background', async () => {
    const watch = await moveEast(straightRoute, 50);
    await setAppState('background');

    await moveRenderedWatch(watch, [
      createPosition(50, 0),
      createPosition(120, 0),
    ]);

    expect(getBanner()).toHaveTextContent('150 mBridge');
  });

  it('shows guidance without the map or controls in the ambient state', async () => {
    const watch = await moveEast(straightRoute, 100);

    act(() => watch.display.setAmbient(true));
    await flushUpdates();

    expect(getBanner()).toHaveTextContent('100 mBridge');
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('the pages', () => {
  it('lists the upcoming points by path distance', async () => {
    await moveEast(straightRoute, 100);

    expect(screen.getByLabelText('Water, 300 m')).toBeOnTheScreen();
  });

  it('opens the points that do not fit on the page', async () => {
    await moveEast(straightRoute, 100);

    await pressControl('1 more');

    expect(screen.getByLabelText('Finish, 1.90 km')).toBeOnTheScreen();
  });

  it('turns a page with the crown', async () => {
    const watch = await moveEast(straightRoute, 100);

    act(() => watch.display.rotateCrown(60));

    expect(screen.getByLabelText('Page 2 of 4')).toBeOnTheScreen();
  });

  it('repeats a turn prompt above the statistics page', async () => {
    const watch = await moveEast(createSquareRoute(), 460);

    act(() => watch.display.rotateCrown(60));

    expect(screen.getAllByText('Turn left')).toHaveLength(2);
  });

  it('changes the zoom on a tap on the map', async () => {
    await moveEast(straightRoute, 100);

    await pressControl(/zoom 1 of 3/);

    expect(
      screen.getByRole('button', { name: /zoom 2 of 3/ }),
    ).toHaveTextContent(/💧/);
  });

  it('returns to the map when the athlete leaves the route', async () => {
    const watch = await moveEast(straightRoute, 100);
    act(() => watch.display.rotateCrown(60));

    await moveRenderedWatch(watch, [
      createPosition(100, 0),
      createPosition(100, 120),
    ]);

    expect(screen.getByLabelText('Page 1 of 4')).toBeOnTheScreen();
  });

  it('shows the controls and keeps recording on the back action', async () => {
    const watch = await moveEast(straightRoute, 100);

    act(() => watch.backButton.pressBack());

    expect(screen.getByLabelText('Page 4 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});
