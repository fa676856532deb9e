import { screen, within } from '@testing-library/react-native';
import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../factories/routes';
import { moveRenderedWatch, renderWatchSession } from '../renderWatchApp';

const route = createRoute({
  points: [0, 200, 400, 600].map(eastM =>
    createCheckpoint(createPosition(eastM, 0)),
  ),
});

it('updates the position along the route while the phone is off', async () => {
  const { watch } = await renderWatchSession(route);

  await moveRenderedWatch(watch, [
    createPosition(0, 0),
    createPosition(120, 0),
  ]);

  const banner = within(screen.getByTestId('navigation-banner'));
  expect(watch.watchLink.reachable).toBe(false);
  expect(banner.getByText('80 m')).toBeOnTheScreen();
  expect(banner.getByText('Checkpoint 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.48 km left')).toBeOnTheScreen();
});

it('fires a haptic at each checkpoint while the phone is off', async () => {
  const { watch } = await renderWatchSession(route);

  await moveRenderedWatch(watch, route.points);

  expect(watch.haptics.playedPatterns).toEqual([
    'checkpoint',
    'checkpoint',
    'checkpoint',
    'finish',
  ]);
});
