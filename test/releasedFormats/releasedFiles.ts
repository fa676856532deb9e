import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestStorage } from '../createTestStorage';

export function readReleasedFile(relativePath: string) {
  return readFileSync(path.join(__dirname, relativePath), 'utf8');
}

/** A device's storage that holds the dumped database, before any migration. */
export async function loadSqlDump(relativePath: string) {
  const storage = await createTestStorage();
  storage.sqlite.exec(readReleasedFile(relativePath));
  return storage;
}
