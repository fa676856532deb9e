import { readSettings, writeSettings } from '../../database/settingsRepository';
import type { Settings } from '../../domain/settings/types';
import type { PhoneRuntime } from '../phoneRuntime';

/** Merges `changes` into the stored settings and returns the result. */
export async function saveSettings(
  { database, diagnostics }: PhoneRuntime,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = await database.runTransaction(async transaction => {
    const mergedSettings = { ...(await readSettings(transaction)), ...changes };
    await writeSettings(transaction, mergedSettings);
    return mergedSettings;
  });
  diagnostics.setEnabled(settings.diagnosticsEnabled);
  return settings;
}
