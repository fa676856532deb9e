import { screen } from '@testing-library/react-native';
import { dependencies } from '../../package.json';
import { createTestPhone } from '../../test/createTestPhone';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';
import licenses from '../assets/licenses.json';

async function openAbout() {
  await renderPhoneApp(await createTestPhone());
  await pressControl('Settings');
  await pressControl('About Waylark');
}

it('shows the app version', async () => {
  await openAbout();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('shows the text of a license', async () => {
  await openAbout();
  await pressControl('Open-source licenses');

  await pressControl(/Comfortaa/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

it('has a license for each dependency (update with `npm run licenses`)', () => {
  expect(licenses.map(license => license.name)).toEqual([
    'Comfortaa',
    'Inter',
    ...Object.keys(dependencies),
  ]);
});
