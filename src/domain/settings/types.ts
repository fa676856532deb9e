import type { MapRegion } from '../geometry/types';
import type { DistanceUnit } from '../units/distance';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  unit: DistanceUnit;
  themePreference: ThemePreference;
  diagnosticsEnabled: boolean;
  lastMapRegion: MapRegion | null;
}

export const DEFAULT_SETTINGS: Settings = {
  unit: 'km',
  themePreference: 'system',
  diagnosticsEnabled: true,
  lastMapRegion: null,
};
