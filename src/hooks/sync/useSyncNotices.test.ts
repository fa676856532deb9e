import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../../test/createTestPhone';
import { createSessionTransfer } from '../../../test/factories/messages';
import { createRoute } from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import { renderPhoneApp } from '../../../test/renderPhoneApp';
import { NewerProtocolError } from '../../domain/sync/linkErrors';

const route = createRoute({ name: 'River Run' });

it('announces a session that arrived before the app was opened', async () => {
  const phone = await createTestPhone({ routes: [route] });
  await phone.watchLink.receiveMessage(createSessionTransfer(3, route));

  await renderPhoneApp(phone);

  expect(screen.getByText('Session received')).toBeOnTheScreen();
  expect(screen.getByText('Saved under “River Run”.')).toBeOnTheScreen();
});

it('opens a received session on View', async () => {
  const phone = await createTestPhone({ routes: [route] });
  await phone.watchLink.receiveMessage(createSessionTransfer(3, route));
  await renderPhoneApp(phone);

  await pressControl('View');

  expect(
    screen.getByLabelText('Status Transferred from your watch'),
  ).toBeOnTheScreen();
});

it('closes the confirmation of the covered screen on View', async () => {
  const phone = await createTestPhone({ routes: [route] });
  await phone.watchLink.receiveMessage(createSessionTransfer(3, route));
  await renderPhoneApp(phone);
  await pressControl(/River Run/);
  await pressControl('Delete route');

  // The dialog hides the toast from screen readers, but not from touches.
  fireEvent.press(screen.getByText('View', { includeHiddenElements: true }));
  await flushUpdates();

  expect(screen.queryByText('Delete this route?')).toBeNull();
});

it('keeps the notice of a restored route when another session follows', async () => {
  const phone = await createTestPhone();
  await phone.watchLink.receiveMessage(createSessionTransfer(3, route));
  await phone.watchLink.receiveMessage(createSessionTransfer(3, route));

  await renderPhoneApp(phone);

  expect(screen.getByText('Route restored')).toBeOnTheScreen();
});

it('shows Storage full when a session cannot be stored', async () => {
  const phone = await createTestPhone({ routes: [route] });
  phone.storage.setDiskFull(true);
  await phone.watchLink.receiveMessage(createSessionTransfer(3000, route));

  await renderPhoneApp(phone);

  expect(screen.getByText('Storage full')).toBeOnTheScreen();
});

it('asks for an update when the watch uses a newer protocol', async () => {
  const phone = await createTestPhone();
  await renderPhoneApp(phone);

  act(() => phone.watchLink.reportError(new NewerProtocolError()));
  await flushUpdates();

  expect(screen.getByText('Update Waylark on this phone')).toBeOnTheScreen();
});
