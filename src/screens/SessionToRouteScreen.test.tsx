import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../../test/factories/routes';
import { createSession, createTrack } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';
import type { TrackPoint } from '../domain/sessions/types';

/** The track has 201 points, 3 m apart. */
async function openSaveAsRoute(
  getOverrides?: (index: number) => Partial<TrackPoint>,
) {
  const route = createRoute({
    name: 'River Run',
    points: [
      createCheckpoint(),
      createMarker({ label: 'Tap' }),
      createCheckpoint({ lng: 0.01 }),
    ],
  });
  const session = createSession(route);
  const track = createTrack(session, 201, getOverrides);
  await renderPhoneApp(
    await createTestPhone({
      routes: [route],
      sessions: [{ session, track, route }],
    }),
  );
  await pressControl(/River Run/);
  await pressControl(/150 bpm/);
  await pressControl(/Save as route/);
}

it('saves the recorded line as a route named after the session', async () => {
  await openSaveAsRoute();

  await pressControl('Save route');

  expect(
    await screen.findByRole('heading', { name: /^River Run .*9/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance 0.60 km')).toBeOnTheScreen();
});

it('keeps the markers of the route that was followed', async () => {
  await openSaveAsRoute();

  expect(screen.getByText('💧 Tap')).toBeOnTheScreen();
});

it('offers separate lines after travel during a pause', async () => {
  await openSaveAsRoute(index => {
    const segmentIndex = Math.floor(index / 150);
    return { segmentIndex, lat: segmentIndex * 0.03 };
  });

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
