import { act, screen } from '@testing-library/react-native';
import {
  createPosition,
  createSquareRoute,
} from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import {
  advanceWatchTime,
  moveRenderedWatch,
  setAppState,
} from '../../../test/renderWatchApp';
import {
  getBanner,
  navigateEast,
  straightRoute,
} from '../../../test/watchNavigation';

describe('the figures', () => {
  it('shows elapsed time, distance and heart rate', async () => {
    await navigateEast(straightRoute, 350);

    expect(screen.getByLabelText('1:10, 0.35 km, 156 bpm')).toBeOnTheScreen();
  });

  it('keeps the time running and drops the heart rate when the sensors stop', async () => {
    const watch = await navigateEast(straightRoute, 100);

    await advanceWatchTime(watch, 16);

    expect(screen.getByLabelText('0:36, 0.10 km, —')).toBeOnTheScreen();
  });

  it('excludes a pause from the time', async () => {
    const watch = await navigateEast(straightRoute, 100);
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
      await navigateEast(straightRoute, 300, {
        bestProgressProfile: [0, bestDurationS],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows Storage full while guidance continues', async () => {
    const watch = await navigateEast(straightRoute, 50);
    watch.storage.writeError = new Error('database or disk is full');

    await moveRenderedWatch(watch, [
      createPosition(50, 0),
      createPosition(120, 0),
    ]);

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent('80 mBridge');
  });

  it('does not render in the background', async () => {
    const watch = await navigateEast(straightRoute, 50);
    await setAppState('background');

    await moveRenderedWatch(watch, [
      createPosition(50, 0),
      createPosition(120, 0),
    ]);

    expect(getBanner()).toHaveTextContent('150 mBridge');
  });

  it('shows guidance without the map or controls in the ambient state', async () => {
    const watch = await navigateEast(straightRoute, 100);

    act(() => watch.display.setAmbient(true));
    await flushUpdates();

    expect(getBanner()).toHaveTextContent('100 mBridge');
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('the pages', () => {
  it('lists the upcoming points by path distance', async () => {
    await navigateEast(straightRoute, 100);

    expect(screen.getByLabelText('Water, 300 m')).toBeOnTheScreen();
  });

  it('opens the points that do not fit on the page', async () => {
    await navigateEast(straightRoute, 100);

    await pressControl('1 more');

    expect(screen.getByLabelText('Finish, 1.90 km')).toBeOnTheScreen();
  });

  it('turns a page with the crown', async () => {
    const watch = await navigateEast(straightRoute, 100);

    act(() => watch.display.rotateCrown(60));

    expect(screen.getByLabelText('Page 2 of 4')).toBeOnTheScreen();
  });

  it('repeats a turn prompt above the statistics page', async () => {
    const watch = await navigateEast(createSquareRoute(), 460);

    act(() => watch.display.rotateCrown(60));

    expect(screen.getAllByText('Turn left')).toHaveLength(2);
  });

  it('changes the zoom on a tap on the map', async () => {
    await navigateEast(straightRoute, 100);

    await pressControl(/zoom 1 of 3/);

    expect(
      screen.getByRole('button', { name: /zoom 2 of 3/ }),
    ).toHaveTextContent(/💧/);
  });

  it('returns to the map when the athlete leaves the route', async () => {
    const watch = await navigateEast(straightRoute, 100);
    act(() => watch.display.rotateCrown(60));

    await moveRenderedWatch(watch, [
      createPosition(100, 0),
      createPosition(100, 120),
    ]);

    expect(screen.getByLabelText('Page 1 of 4')).toBeOnTheScreen();
  });

  it('shows the controls and keeps recording on the back action', async () => {
    const watch = await navigateEast(straightRoute, 100);

    act(() => watch.backButton.pressBack());

    expect(screen.getByLabelText('Page 4 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});
