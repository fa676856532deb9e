import type { Database as SqlJsDatabase } from 'sql.js';

const STORE_NAME = 'files';
const SAVE_INTERVAL_MS = 100;

export type DeviceName = 'phone' | 'watch';

/** Keeps each device's SQLite file in IndexedDB, so that it survives a reload. */
export class DatabaseFileStore {
  static async open(): Promise<DatabaseFileStore> {
    const request = indexedDB.open('waylark-preview');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    return new DatabaseFileStore(await waitForResult(request));
  }

  private constructor(private readonly indexedDatabase: IDBDatabase) {}

  readFile(deviceName: DeviceName): Promise<Uint8Array | undefined> {
    return waitForResult(
      this.getStore().get(deviceName) as IDBRequest<Uint8Array | undefined>,
    );
  }

  /** Stores `sqlite` now, and again after each change. */
  persistDatabase(deviceName: DeviceName, sqlite: SqlJsDatabase): void {
    this.writeFile(deviceName, sqlite);
    let storedChangeCount = countChanges(sqlite);
    setInterval(() => {
      const changeCount = countChanges(sqlite);
      if (changeCount !== storedChangeCount && !isInTransaction(sqlite)) {
        this.writeFile(deviceName, sqlite);
        storedChangeCount = changeCount;
      }
    }, SAVE_INTERVAL_MS);
  }

  private writeFile(deviceName: DeviceName, sqlite: SqlJsDatabase): void {
    this.getStore().put(sqlite.export(), deviceName);
  }

  private getStore(): IDBObjectStore {
    return this.indexedDatabase
      .transaction(STORE_NAME, 'readwrite')
      .objectStore(STORE_NAME);
  }
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () =>
      reject(
        new Error('The IndexedDB request failed', { cause: request.error }),
      );
  });
}

function countChanges(sqlite: SqlJsDatabase): number {
  return Number(sqlite.exec('SELECT total_changes()')[0].values[0][0]);
}

/** sql.js does not expose `sqlite3_get_autocommit`, but a nested BEGIN fails. */
function isInTransaction(sqlite: SqlJsDatabase): boolean {
  try {
    sqlite.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}
