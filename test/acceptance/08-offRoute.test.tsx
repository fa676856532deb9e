import { screen } from '@testing-library/react-native';
import { createPosition, createRoute } from '../factories/routes';
import { moveRenderedWatch, renderWatchSession } from '../renderWatchApp';

const WALKING = { speedMps: 1 };

/** Follows the eastward route for 100 m, then walks north, away from it. */
async function leaveRoute(northM: number) {
  const { watch } = await renderWatchSession(createRoute());
  await moveRenderedWatch(watch, [
    createPosition(0, 0),
    createPosition(100, 0),
  ]);
  await moveRenderedWatch(
    watch,
    [createPosition(100, 0), createPosition(100, northM)],
    WALKING,
  );
  return watch;
}

it('gives no warning after less than 10 s beyond 50 m', async () => {
  await leaveRoute(58);

  expect(screen.queryByText('Off route')).not.toBeOnTheScreen();
});

it('shows the warning after 10 s more than 50 m from the line', async () => {
  const watch = await leaveRoute(62);

  expect(screen.getByText('Off route')).toBeOnTheScreen();
  expect(screen.getByText('62 m')).toBeOnTheScreen();
  expect(watch.haptics.playedPatterns.at(-1)).toBe('offRoute');
});

it('keeps the warning until the line is within 30 m', async () => {
  const watch = await leaveRoute(62);

  await moveRenderedWatch(
    watch,
    [createPosition(100, 62), createPosition(100, 31)],
    WALKING,
  );

  expect(screen.getByText('Off route')).toBeOnTheScreen();
});

it('clears the warning within 30 m of the line', async () => {
  const watch = await leaveRoute(62);

  await moveRenderedWatch(
    watch,
    [createPosition(100, 62), createPosition(100, 29)],
    WALKING,
  );

  expect(screen.queryByText('Off route')).not.toBeOnTheScreen();
});
