import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/types';
import type { SqlExecutor } from '../services/SqlConnection';
import { readProperty, writeProperty } from './propertyRepository';

const PROPERTY_NAME = 'settings';

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  return {
    ...DEFAULT_SETTINGS,
    ...(await readProperty<Settings>(executor, PROPERTY_NAME)),
  };
}

export function writeSettings(
  executor: SqlExecutor,
  settings: Settings,
): Promise<void> {
  return writeProperty(executor, PROPERTY_NAME, settings);
}
