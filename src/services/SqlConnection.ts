export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and returns its rows. `Row` is not checked at run time. */
  executeSql<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

/** An open SQLite file. `Database` adds transactions and ordering on top of it. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}
