import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import { createRoute } from '../../test/factories/routes';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

async function renderWithOneOpenFailure() {
  const phone = await createTestPhone();
  jest
    .spyOn(phone, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await renderPhoneApp(phone);
}

it('explains a database that cannot be opened', async () => {
  await renderWithOneOpenFailure();

  expect(screen.getByText('Waylark can’t open your routes')).toBeOnTheScreen();
});

it('opens the database on Try again', async () => {
  await renderWithOneOpenFailure();

  await pressControl('Try again');

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
});

it('asks for an update when the database is newer than the app', async () => {
  const phone = await createTestPhone();
  phone.storage.sqlite.run('PRAGMA user_version = 999');

  await renderPhoneApp(phone);

  expect(screen.getByText('Update Waylark')).toBeOnTheScreen();
});

it('replaces a screen that throws while rendering', async () => {
  const phone = await createTestPhone({ routes: [createRoute()] });
  phone.storage.sqlite.run("UPDATE routes SET updatedAt = 'invalid'");
  // React reports each caught error on the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderPhoneApp(phone);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
