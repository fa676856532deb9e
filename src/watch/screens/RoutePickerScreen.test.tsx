import { screen } from '@testing-library/react-native';
import { createTestWatch } from '../../../test/createTestWatch';
import { createRoute } from '../../../test/factories/routes';
import { renderWatchApp } from '../../../test/renderWatchApp';

it('asks for a route when the watch has none', async () => {
  await renderWatchApp(await createTestWatch());

  expect(screen.getByText('Send a route from your phone')).toBeOnTheScreen();
});

it('sorts the routes by name, ignoring case and accents', async () => {
  const routes = ['Zoo', 'Étang', 'alder'].map(name => createRoute({ name }));

  await renderWatchApp(await createTestWatch({ routes }));

  const [first, second, third] = screen.getAllByRole('button');
  expect(first).toHaveAccessibleName('alder, 1.11 km');
  expect(second).toHaveAccessibleName('Étang, 1.11 km');
  expect(third).toHaveAccessibleName('Zoo, 1.11 km');
});

it('shows distances in the unit that the phone set', async () => {
  await renderWatchApp(
    await createTestWatch({ routes: [createRoute()], unit: 'mi' }),
  );

  expect(screen.getByText('0.69 mi')).toBeOnTheScreen();
});
