import { createTextFile } from '../support/createTextFile';
import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('settings', {}, async ({ phone, panel, captureScreen }) => {
  await phone.pressControl('Settings');
  await captureScreen('settings');
  await panel.setSwitch('Link', false);
  await captureScreen('settings-out-of-range');
  await phone.pressControl('Diagnostics log');
  await captureScreen('diagnostics-empty');
  await phone.pressControl('Back');
  await phone.pressControl('About Waylark');
  await captureScreen('about');
  await phone.pressControl('Open-source licenses');
  await captureScreen('licenses');
  await phone.pressControl(/d3-scale/);
  await captureScreen('licenses-text');
});

defineScreenshots('backup', {}, async ({ phone, captureScreen }) => {
  const chooseBackup = (text: string) =>
    phone.pickFile('Choose a backup', createTextFile('backup.jsonl', text));

  await phone.pressControl('Settings');
  await phone.pressControl('Back up and restore');
  await captureScreen('backup');
  await chooseBackup('not a backup');
  await phone.getText(/not a Waylark backup/).scrollIntoViewIfNeeded();
  await captureScreen('backup-refused');

  const { text } = await phone.shareFile('Save a backup');
  await chooseBackup(text);
  await phone.getControl('Restore').scrollIntoViewIfNeeded();
  await captureScreen('backup-validated');
  await phone.pressControl('Restore');
  await phone.getText('Backup shared').waitFor({ state: 'hidden' });
  await captureScreen('backup-restored');

  await phone.pressControl('Back');
  await phone.pressControl('Diagnostics log');
  await captureScreen('diagnostics');
});
