import { Emitter } from '../services/Emitter';
import type {
  SqlConnection,
  SqlExecutor,
  SqlValue,
} from '../services/SqlConnection';

/**
 * Serializes access to one connection, so that no statement runs inside another caller's
 * transaction.
 *
 * Transactions are sent statement by statement. react-native-sqlite-storage's own transactions
 * continue after SQLITE_FULL, which commits the remaining statements and hides the cause.
 */
export class Database implements SqlExecutor {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly commits = new Emitter();

  /** Reports each committed transaction. A statement outside a transaction is not reported. */
  readonly onCommit = this.commits.subscribe;

  constructor(private readonly connection: SqlConnection) {}

  executeSql<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]> {
    return this.enqueueOperation(() =>
      this.connection.executeSql<Row>(sql, parameters),
    );
  }

  /** `operation` must use `transaction`: awaiting this database inside it would deadlock. */
  async runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.enqueueOperation(() =>
      this.commitOrRollBack(operation),
    );
    this.commits.emit();
    return result;
  }

  close(): Promise<void> {
    return this.enqueueOperation(() => this.connection.close());
  }

  private async commitOrRollBack<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await this.connection.executeSql('BEGIN');
    try {
      const result = await operation(this.connection);
      await this.connection.executeSql('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite may have rolled back already, and then ROLLBACK fails.
      await this.connection.executeSql('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
