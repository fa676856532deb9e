import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/services/SqlConnection';

const UNLIMITED_PAGE_COUNT = 1_073_741_823;
const TYPED_BINDING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i;

/** A device's SQLite file, on sql.js. It outlives its connections, as a file outlives a launch. */
export class SqlJsStorage {
  statementCount = 0;
  /** While set, every INSERT, UPDATE and DELETE fails, even one that needs no new page. */
  writeError: Error | null = null;

  constructor(readonly sqlite: SqlJsDatabase) {}

  readonly openConnection = (): Promise<SqlConnection> => {
    let isOpen = true;
    return Promise.resolve({
      executeSql: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        new Promise<Row[]>(resolve => {
          if (!isOpen) {
            throw new Error('The connection is closed');
          }
          resolve(this.runStatement(sql, parameters) as Row[]);
        }),
      close: () => {
        isOpen = false;
        return Promise.resolve();
      },
    });
  };

  /** While full, a write that needs a new page fails with a real SQLITE_FULL. */
  setDiskFull(isFull: boolean) {
    this.sqlite.run(
      `PRAGMA max_page_count = ${isFull ? 1 : UNLIMITED_PAGE_COUNT}`,
    );
  }

  private runStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): unknown[] {
    this.statementCount += 1;
    const isWrite = TYPED_BINDING_STATEMENT.test(sql);
    if (isWrite && this.writeError) {
      throw this.writeError;
    }
    // Like the Android library, bind the parameters of any other statement as text.
    const boundValues = isWrite
      ? [...parameters]
      : parameters.map(value => String(value ?? ''));
    const statement = this.sqlite.prepare(sql, boundValues);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
