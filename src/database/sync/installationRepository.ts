import type { SqlExecutor } from '../../services/SqlConnection';
import { readProperty, writeProperty } from '../propertyRepository';

const PROPERTY_NAME = 'watchInstallationId';

/** On the watch, its own id. On the phone, the id that a watch announced last. */
export function readWatchInstallationId(
  executor: SqlExecutor,
): Promise<string | null> {
  return readProperty<string>(executor, PROPERTY_NAME);
}

export function writeWatchInstallationId(
  transaction: SqlExecutor,
  installationId: string,
): Promise<void> {
  return writeProperty(transaction, PROPERTY_NAME, installationId);
}
