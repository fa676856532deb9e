import { createStore, type StoreApi } from 'zustand';
import type { Settings } from '../domain/settings/types';
import type { PhoneRuntime } from '../lib/phoneRuntime';
import { saveSettings } from '../lib/settings/saveSettings';

export interface SettingsState {
  settings: Settings;
  /** Rejects, and changes nothing, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Shows settings that another use case has stored. */
  replaceSettings: (settings: Settings) => void;
}

export function createSettingsStore(
  runtime: PhoneRuntime,
): StoreApi<SettingsState> {
  return createStore<SettingsState>(setState => ({
    settings: runtime.initialSettings,
    updateSettings: async changes => {
      setState({ settings: await saveSettings(runtime, changes) });
    },
    replaceSettings: settings => setState({ settings }),
  }));
}
