import type { SqlConnection, SqlValue } from '../../src/services/SqlConnection';

type Callback = (value?: unknown) => void;

interface StatementRequest {
  sql: string;
  params: SqlValue[];
}

/** The native half of react-native-sqlite-storage. The library's JavaScript sets the method names. */
export class FakeSqliteNativeModule {
  /** Which callback `open` calls. */
  openOutcome: 'success' | 'error' | 'none' = 'success';
  /** While set, a batch fails as a whole, with this text. */
  batchError: string | null = null;

  constructor(private readonly connection: SqlConnection) {}

  open(_options: unknown, success: Callback, error: Callback) {
    const callback = { success, error, none: undefined }[this.openOutcome];
    void Promise.resolve().then(callback);
  }

  close(_options: unknown, success: Callback) {
    void Promise.resolve().then(success);
  }

  /** Like both real modules, it continues after a failed statement. */
  async backgroundExecuteSqlBatch(
    { executes }: { executes: StatementRequest[] },
    success: Callback,
    error: Callback,
  ) {
    if (this.batchError !== null) {
      await Promise.resolve(this.batchError).then(error);
      return;
    }
    const results = [];
    for (const request of executes) {
      results.push(await this.runStatement(request));
    }
    success(results);
  }

  private async runStatement({ sql, params }: StatementRequest) {
    try {
      const rows = await this.connection.executeSql(sql, params);
      return { type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message } };
    }
  }
}
