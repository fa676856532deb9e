import { readSettings, writeSettings } from '../../database/settingsRepository';
import type { Settings } from '../../domain/settings/types';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueSettingsUpdate } from '../sync/phoneQueue';

const WATCH_SETTING_NAMES = ['unit', 'diagnosticsEnabled'] as const;

/** Merges `changes` into the stored settings and returns the result. */
export async function saveSettings(
  runtime: PhoneRuntime,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = await runtime.database.runTransaction(async transaction => {
    const storedSettings = await readSettings(transaction);
    const mergedSettings = { ...storedSettings, ...changes };
    await writeSettings(transaction, mergedSettings);
    const affectsWatch = WATCH_SETTING_NAMES.some(
      name => mergedSettings[name] !== storedSettings[name],
    );
    if (affectsWatch) {
      await queueSettingsUpdate(transaction, runtime);
    }
    return mergedSettings;
  });
  runtime.diagnostics.setEnabled(settings.diagnosticsEnabled);
  return settings;
}
