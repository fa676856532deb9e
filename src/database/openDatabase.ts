import type { SqlConnection } from '../services/SqlConnection';
import { Database } from './Database';

/** The statements of one schema version. iOS runs only the first statement of a string. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }
}

/** Applies the missing migrations. `migrations[i]` upgrades `user_version` i to i + 1. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<Database> {
  const database = new Database(connection);
  try {
    await database.executeSql('PRAGMA foreign_keys = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function applyMigrations(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.executeSql<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[version]) {
        await transaction.executeSql(statement);
      }
      await transaction.executeSql(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
