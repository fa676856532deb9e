import { screen } from '@testing-library/react-native';
import type { Route } from '../src/domain/routes/types';
import type { WatchData } from './createTestWatch';
import {
  createCheckpoint,
  createMarker,
  createPosition,
  createRoute,
} from './factories/routes';
import { moveRenderedWatch, renderWatchSession } from './renderWatchApp';

export const straightRoute = createRoute({
  points: [
    createCheckpoint(),
    createCheckpoint({ ...createPosition(200, 0), label: 'Bridge' }),
    createMarker({ ...createPosition(400, 20), label: 'Water' }),
    createCheckpoint(createPosition(600, 0)),
    createCheckpoint(createPosition(2000, 0)),
  ],
});

/** Starts `route` and moves east from the origin at 5 m/s. */
export async function navigateEast(
  route: Route,
  distanceM: number,
  data?: WatchData,
) {
  const { watch } = await renderWatchSession(route, data);
  await moveRenderedWatch(
    watch,
    [createPosition(0, 0), createPosition(distanceM, 0)],
    { bpm: 156 },
  );
  return watch;
}

export function getBanner() {
  return screen.getByTestId('navigation-banner');
}
