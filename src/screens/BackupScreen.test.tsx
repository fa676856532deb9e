import { screen } from '@testing-library/react-native';
import { createBackupText } from '../../test/createBackupText';
import { createTestPhone } from '../../test/createTestPhone';
import { createRoute } from '../../test/factories/routes';
import { flushUpdates } from '../../test/flushUpdates';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

async function openBackupScreen() {
  const phone = await createTestPhone();
  await renderPhoneApp(phone);
  await pressControl('Settings');
  await pressControl('Back up and restore');
  return phone;
}

async function chooseBackup(editText = (text: string) => text) {
  const backupText = await createBackupText({
    routes: [createRoute()],
    settings: { unit: 'mi' },
  });
  const phone = await openBackupScreen();
  const fileName = 'backup.jsonl';
  phone.documentSource.pickedDocument = {
    fileName,
    uri: phone.fileSystem.addExternalFile(fileName, editText(backupText)),
  };
  await pressControl('Choose a backup');
  return phone;
}

it('opens the share sheet on a backup', async () => {
  const phone = await openBackupScreen();

  await pressControl('Save a backup');

  expect(phone.shareSheet.sharedFiles).toHaveLength(1);
});

it('shows "Storage full" when the backup cannot be written', async () => {
  const phone = await openBackupScreen();
  phone.fileSystem.writeError = new Error('ENOSPC');

  await pressControl('Save a backup');

  expect(screen.getByText('Storage full')).toBeOnTheScreen();
});

it('shows what a chosen backup holds before restoring it', async () => {
  await chooseBackup();

  expect(screen.getByText('1 route · No sessions')).toBeOnTheScreen();
});

it('lists a restored route in the restored unit', async () => {
  await chooseBackup();

  await pressControl('Restore');
  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByText('0.69 mi')).toBeOnTheScreen();
});

it('asks before leaving during a restore', async () => {
  const phone = await chooseBackup();
  const failPendingRead = jest.fn();
  jest.spyOn(phone.fileSystem, 'readBytes').mockReturnValue(
    new Promise((_resolve, reject) => {
      failPendingRead.mockImplementation(() => reject(new Error('EIO')));
    }),
  );
  await pressControl('Restore');

  await pressControl('Back');
  failPendingRead();
  await flushUpdates();

  expect(screen.getByText('Stop restoring?')).toBeOnTheScreen();
});

it('names the cause of refusing a truncated backup', async () => {
  await chooseBackup(text => text.slice(0, -10));

  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});
