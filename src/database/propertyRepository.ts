import type { SqlExecutor } from '../services/SqlConnection';

/** Reads a single JSON value, such as the settings. `Value` is not checked at run time. */
export async function readProperty<Value>(
  executor: SqlExecutor,
  name: string,
): Promise<Value | null> {
  const rows = await executor.executeSql<{ valueJson: string }>(
    'SELECT valueJson FROM properties WHERE name = ?',
    [name],
  );
  return rows.length === 0 ? null : (JSON.parse(rows[0].valueJson) as Value);
}

export async function writeProperty(
  executor: SqlExecutor,
  name: string,
  value: unknown,
): Promise<void> {
  await executor.executeSql(
    'INSERT OR REPLACE INTO properties (name, valueJson) VALUES (?, ?)',
    [name, JSON.stringify(value)],
  );
}
