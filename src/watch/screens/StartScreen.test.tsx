import { act, screen } from '@testing-library/react-native';
import { createTestWatch, type TestWatch } from '../../../test/createTestWatch';
import { createPosition, createRoute } from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import {
  moveRenderedWatch,
  renderWatchApp,
  setAppState,
} from '../../../test/renderWatchApp';
import { emitFix } from '../../../test/simulation/watchMovement';

let watch: TestWatch;

beforeEach(async () => {
  watch = await createTestWatch({ routes: [createRoute()] });
});

async function openStartScreen() {
  await renderWatchApp(watch);
  await pressControl(/River Run/);
}

it('requests the permissions of a session', async () => {
  await openStartScreen();

  expect(watch.permissions.requestedNames).toEqual([
    'location',
    'heartRate',
    'notifications',
  ]);
});

it.each([
  [5, 'GPS ready'],
  [125, 'Finding GPS'],
])(
  'shows a fix with an accuracy of %d m as "%s"',
  async (accuracyM, expectedText) => {
    await openStartScreen();

    act(() => emitFix(watch, createPosition(0, 0), { accuracyM }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('searches again after 10 s without a fix', async () => {
  await openStartScreen();
  act(() => emitFix(watch, createPosition(0, 0)));

  act(() => watch.clock.advanceTime(10_000));

  expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
});

it('returns to the picker on the back action', async () => {
  await openStartScreen();

  act(() => watch.backButton.pressBack());

  expect(screen.getByRole('heading', { name: 'Routes' })).toBeOnTheScreen();
});

it('stops the receiver on the back action', async () => {
  await openStartScreen();

  act(() => watch.backButton.pressBack());

  expect(watch.sensors.location.isRunning).toBe(false);
});

it.each([
  ['runs', 2, true],
  ['stops', 3, false],
])(
  '%s the receiver after %d minutes with the wrist down',
  async (_verb, minuteCount, isRunning) => {
    await openStartScreen();
    act(() => watch.display.setAmbient(true));
    watch.clock.advanceTime(minuteCount * 60_000);

    act(() => watch.display.setAmbient(true));

    expect(watch.sensors.location.isRunning).toBe(isRunning);
  },
);

it('hides the Route picker from screen readers', async () => {
  await openStartScreen();

  expect(screen.queryByText('Routes')).not.toBeOnTheScreen();
});

describe('with location denied', () => {
  beforeEach(async () => {
    watch.permissions.deniedNames.add('location');
    await openStartScreen();
  });

  it('blocks Start with an explanation', () => {
    expect(screen.getByText(/needs your location/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Start' }),
    ).not.toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressControl('Settings');

    expect(watch.permissions.settingsOpenCount).toBe(1);
  });

  it('offers Start after location was granted in the system settings', async () => {
    await setAppState('background');
    watch.permissions.deniedNames.clear();

    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

it('records with a dash for heart rate when that permission is denied', async () => {
  watch.permissions.deniedNames.add('heartRate');
  await openStartScreen();
  await pressControl('Start');

  await moveRenderedWatch(watch, [
    createPosition(0, 0),
    createPosition(100, 0),
  ]);

  expect(screen.getByLabelText('0:20, 0.10 km, —')).toBeOnTheScreen();
});

describe('with Battery Saver', () => {
  beforeEach(async () => {
    watch.workoutService.hasBatterySaver = true;
    await openStartScreen();
    await pressControl('Start');
  });

  it('warns before it starts', () => {
    expect(screen.getByText('Battery Saver is on')).toBeOnTheScreen();
    expect(watch.workoutService.activeRouteName).toBeNull();
  });

  it('starts after the warning', async () => {
    await pressControl('Start anyway');

    expect(watch.workoutService.activeRouteName).toBe('River Run');
  });
});

it('warns when the system refuses to run the session with the screen off', async () => {
  watch.workoutService.startError = new Error('Foreground service not allowed');
  await openStartScreen();

  await pressControl('Start');

  expect(screen.getByText('Keep the screen on')).toBeOnTheScreen();
});
