import type { SqlExecutor, SqlValue } from '../services/SqlConnection';

/** Keys are column names, which come from source code. Values are always bound. */
export type ColumnValues = Record<string, SqlValue>;

export async function insertRow(
  executor: SqlExecutor,
  tableName: string,
  row: ColumnValues,
): Promise<void> {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  await executor.executeSql(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
}

export async function updateRow(
  executor: SqlExecutor,
  tableName: string,
  id: string,
  row: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(row).map(columnName => `${columnName} = ?`);
  await executor.executeSql(
    `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(row), id],
  );
}
