import { NativeModules } from 'react-native';
import { createTestStorage } from '../../test/createTestStorage';
import { FakeSqliteNativeModule } from '../../test/fakes/FakeSqliteNativeModule';
import type { SqlJsStorage } from '../../test/fakes/SqlJsStorage';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { openSqlConnection } from './openSqlConnection';

const MIGRATION = [
  'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)',
  'CREATE TABLE tags (noteId INTEGER REFERENCES notes (id))',
];
const MULTI_PAGE_TEXT = 'x'.repeat(20_000);

let storage: SqlJsStorage;
let nativeModule: FakeSqliteNativeModule;

beforeEach(async () => {
  storage = await createTestStorage();
  nativeModule = new FakeSqliteNativeModule(await storage.openConnection());
  NativeModules.SQLite = nativeModule;
});

describe('opening and closing', () => {
  it('rejects when the native module cannot open the file', async () => {
    nativeModule.openOutcome = 'error';

    await expect(openSqlConnection()).rejects.toThrow(
      'Could not open database',
    );
  });

  it('rejects when the native module never answers', async () => {
    jest.useFakeTimers();
    nativeModule.openOutcome = 'none';

    const pendingConnection = openSqlConnection();
    jest.advanceTimersByTime(10_000);

    await expect(pendingConnection).rejects.toThrow('unable to open database');
  });

  it('rejects a statement on a closed connection', async () => {
    const connection = await openSqlConnection();

    await connection.close();

    await expect(connection.executeSql('SELECT 1')).rejects.toThrow('closed');
  });
});

describe('an open database', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openDatabase(await openSqlConnection(), [MIGRATION]);
  });

  afterEach(() => database.close());

  function insertNotes(...texts: string[]) {
    return database.runTransaction(async transaction => {
      for (const text of texts) {
        await transaction.executeSql('INSERT INTO notes (text) VALUES (?)', [
          text,
        ]);
      }
    });
  }

  async function readNotes() {
    const rows = await database.executeSql<{ text: string }>(
      'SELECT text FROM notes ORDER BY id',
    );
    return rows.map(row => row.text);
  }

  it('commits every awaited statement of a transaction', async () => {
    await insertNotes('Water 💧', "Devil's Slide");

    expect(await readNotes()).toEqual(['Water 💧', "Devil's Slide"]);
  });

  it('stores no row when the disk fills in the middle of a transaction', async () => {
    storage.setDiskFull(true);

    await Promise.allSettled([insertNotes('first', MULTI_PAGE_TEXT, 'third')]);

    expect(await readNotes()).toEqual([]);
  });

  it('reports a full disk instead of the failed rollback', async () => {
    storage.setDiskFull(true);

    await expect(
      insertNotes('first', MULTI_PAGE_TEXT, 'third'),
    ).rejects.toThrow('database or disk is full');
  });

  it('keeps a transaction that started while another one was failing', async () => {
    storage.setDiskFull(true);

    await Promise.allSettled([
      insertNotes('first', MULTI_PAGE_TEXT),
      insertNotes('second'),
    ]);

    expect(await readNotes()).toEqual(['second']);
  });

  it('rejects a failed statement with an Error instance', async () => {
    await expect(
      database.executeSql('SELECT * FROM missing'),
    ).rejects.toBeInstanceOf(Error);
  });

  it('rejects when the native module fails the whole batch', async () => {
    nativeModule.batchError = 'database has been closed';

    await expect(readNotes()).rejects.toThrow('database has been closed');
  });

  it('runs later statements after a failed batch', async () => {
    nativeModule.batchError = "couldn't add to queue";
    await Promise.allSettled([readNotes()]);
    nativeModule.batchError = null;

    await insertNotes('first');

    expect(await readNotes()).toEqual(['first']);
  });

  it('enforces foreign keys', async () => {
    await expect(
      database.executeSql('INSERT INTO tags (noteId) VALUES (?)', [7]),
    ).rejects.toThrow('FOREIGN KEY constraint failed');
  });
});
