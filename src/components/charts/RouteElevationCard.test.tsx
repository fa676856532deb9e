import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import { renderPhoneApp } from '../../../test/renderPhoneApp';
import type { DistanceUnit } from '../../domain/units/distance';

async function openRoute(
  elevationsM: (number | null)[],
  unit: DistanceUnit = 'km',
) {
  const points = elevationsM.map((elevationM, index) =>
    createCheckpoint({ ...createPosition(index * 500, 0), elevationM }),
  );
  const routes = [createRoute({ name: 'Hill', points })];
  await renderPhoneApp(await createTestPhone({ routes, settings: { unit } }));
  await pressControl(/Hill/);
}

it('shows the ascent of a route with elevations', async () => {
  await openRoute([100, 180, 150, 170]);

  expect(screen.getByLabelText('Ascent 100 m')).toBeOnTheScreen();
});

it('shows feet with the unit miles', async () => {
  await openRoute([0, 100], 'mi');

  expect(screen.getByLabelText('Ascent 328 ft')).toBeOnTheScreen();
});

it('says when some points have no elevation', async () => {
  await openRoute([100, 180, null]);

  expect(screen.getByText(/the real ascent may be higher/)).toBeOnTheScreen();
});

it('shows nothing for a route without elevations', async () => {
  await openRoute([null, null]);

  expect(screen.getByRole('heading', { name: 'Hill' })).toBeOnTheScreen();
  expect(screen.queryByText('Elevation')).toBeNull();
});
