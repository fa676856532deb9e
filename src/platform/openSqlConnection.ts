import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlConnection, SqlValue } from '../services/SqlConnection';

/** iOS calls neither callback when `sqlite3_open_v2` fails. */
const OPEN_TIMEOUT_MS = 10_000;

/** The library reports a failure as a plain object, as a string or with no argument. */
type LibraryFailure = { message: string } | string | undefined;

/** Uses the library's callback API, because its promise API resolves when opening fails. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseFile();
  let isOpen = true;
  return {
    // The library would queue a statement on a closed database until it is opened again.
    executeSql: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      isOpen
        ? runStatement<Row>(database, sql, parameters)
        : Promise.reject(new Error('The SQL connection is closed')),
    close: () =>
      new Promise((resolve, reject) => {
        isOpen = false;
        database.close(resolve, failure => reject(createSqlError(failure)));
      }),
  };
}

function openDatabaseFile(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(
        createSqlError(`unable to open database in ${OPEN_TIMEOUT_MS} ms`),
      );
    }, OPEN_TIMEOUT_MS);
    SQLite.openDatabase(
      // On iOS, only the default location is excluded from iCloud backups.
      { name: 'waylark.db', location: 'default' },
      database => {
        clearTimeout(timeoutId);
        resolve(database);
      },
      failure => {
        clearTimeout(timeoutId);
        reject(createSqlError(failure));
      },
    );
  });
}

function runStatement<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    database.executeSql(
      sql,
      [...parameters],
      // The type definitions declare (transaction, resultSet), but only the result is passed.
      (resultSet: unknown) =>
        resolve((resultSet as ResultSet).rows.raw() as Row[]),
      (failure: unknown) => reject(createSqlError(failure as LibraryFailure)),
    );
  });
}

function createSqlError(failure: LibraryFailure): Error {
  return new Error(typeof failure === 'object' ? failure.message : failure);
}
