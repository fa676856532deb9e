import { screen, within } from '@testing-library/react-native';
import {
  createPosition,
  createRoute,
  createSquareRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import {
  advanceWatchTime,
  moveRenderedWatch,
  renderWatchSession,
} from '../../../test/renderWatchApp';
import {
  getBanner,
  navigateEast,
  straightRoute,
} from '../../../test/watchNavigation';

it('announces a turn with its distance', async () => {
  await navigateEast(createSquareRoute(), 460);

  expect(getBanner()).toHaveTextContent('40 mTurn left');
});

it('names two close turns in order', async () => {
  const points = [
    [0, 0],
    [200, 0],
    [200, 8],
    [400, 8],
  ].map(([eastM, northM]) => createWaypoint(createPosition(eastM, northM)));

  await navigateEast(createRoute({ points }), 160);

  expect(screen.getByText('Left, then right')).toBeOnTheScreen();
});

it('keeps the turn visible when its checkpoint is reached', async () => {
  await navigateEast(createSquareRoute(), 480);

  expect(within(getBanner()).getByText('Turn left')).toBeOnTheScreen();
  expect(screen.getByText(/^1:3\d · Checkpoint 1$/)).toBeOnTheScreen();
});

it('announces a checkpoint with its number, label and split', async () => {
  await navigateEast(straightRoute, 185);

  expect(getBanner()).toHaveTextContent(/^1 of 2Bridge · 0:3\d$/);
});

it('announces a marker with its emoji and label', async () => {
  await navigateEast(straightRoute, 360);

  expect(getBanner()).toHaveTextContent('💧40 mWater');
});

it('counts down in feet with the unit miles', async () => {
  await navigateEast(straightRoute, 100, { unit: 'mi' });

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
  const watch = await navigateEast(createRoute(), 300);

  await moveRenderedWatch(watch, [
    createPosition(300, 0),
    createPosition(200, 0),
  ]);

  expect(screen.getByText('Wrong way')).toBeOnTheScreen();
});

it('shows Weak GPS after 10 s without a fix', async () => {
  const watch = await navigateEast(straightRoute, 100);

  await advanceWatchTime(watch, 10);

  expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
});

it('offers End at the finish', async () => {
  await navigateEast(createRoute(), 1110);

  await pressControl('End session');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
