import { exportBackup } from '../src/lib/backup/exportBackup';
import { startTestPhone, type PhoneData } from './createTestPhone';

/** The backup that a phone holding `data` writes. */
export async function createBackupText(data: PhoneData) {
  const { phone, runtime } = await startTestPhone(data);
  await exportBackup(runtime);
  return phone.fileSystem.readText(phone.shareSheet.sharedFiles[0].uri);
}
