import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../createTestPhone';
import { renderPhoneApp } from '../renderPhoneApp';

it('shows the empty state and a New route button on a fresh install', async () => {
  await renderPhoneApp(await createTestPhone());

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New route' })).toBeOnTheScreen();
});
