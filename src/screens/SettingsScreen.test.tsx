import { act, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import { createRoute } from '../../test/factories/routes';
import { flushUpdates } from '../../test/flushUpdates';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

async function openSettings() {
  const phone = await createTestPhone({ routes: [createRoute()] });
  await renderPhoneApp(phone);
  await pressControl('Settings');
  return phone;
}

async function openSettingsAndFailOneWrite() {
  const phone = await openSettings();
  phone.storage.writeError = new Error('database or disk is full');
  await pressControl('Miles', 'radio');
  phone.storage.writeError = null;
  return phone;
}

it('keeps the distance unit across a restart', async () => {
  const phone = await openSettings();
  await pressControl('Meters', 'radio');

  screen.unmount();
  await renderPhoneApp(phone);

  expect(await screen.findByText('1112 m')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#F9FAFB',
  });
});

it('returns a control to its stored value when the write fails', async () => {
  await openSettingsAndFailOneWrite();

  expect(screen.getByText('Storage full')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
});

describe('the watch section', () => {
  it.each([
    ['notPaired', 'No watch paired'],
    ['appNotInstalled', 'App not installed'],
    ['outOfRange', 'Out of range'],
    ['connected', 'Connected'],
  ] as const)('shows the link status %s', async (status, expectedText) => {
    const phone = await openSettings();

    act(() => phone.watchLink.setStatus(status));
    await flushUpdates();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('queues a route that was never sent on "Resync all routes"', async () => {
    await openSettings();

    await pressControl('Resync all routes');
    await pressControl('Back');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  it('are on by default', async () => {
    await openSettings();

    expect(
      screen.getByRole('switch', { name: 'Anonymous diagnostics' }),
    ).toBeChecked();
  });

  it('can be turned off', async () => {
    await openSettings();

    await pressControl('Anonymous diagnostics', 'switch');
    await pressControl('Diagnostics log');

    expect(
      screen.getByText('Diagnostics are off, so nothing new is logged.'),
    ).toBeOnTheScreen();
  });

  it('are shared with the cause of a failed write', async () => {
    const phone = await openSettingsAndFailOneWrite();

    await pressControl('Diagnostics log');
    await pressControl('Share log');

    expect(
      await phone.fileSystem.readText(phone.shareSheet.sharedFiles[0].uri),
    ).toBe(
      'Waylark 1.2.3\n2027-01-09T07:00:00.000Z Settings save failed (Error: database or disk is full)\n',
    );
  });

  it('are cleared after a confirmation', async () => {
    await openSettingsAndFailOneWrite();
    await pressControl('Diagnostics log');

    await pressControl('Clear');
    await pressControl('Clear');

    expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
  });
});
