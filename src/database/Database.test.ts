import { createTestStorage } from '../../test/createTestStorage';
import type { SqlExecutor } from '../services/SqlConnection';
import { openDatabase } from './openDatabase';

async function openNoteDatabase() {
  const storage = await createTestStorage();
  const database = await openDatabase(await storage.openConnection(), [
    ['CREATE TABLE notes (text TEXT)'],
  ]);
  return { storage, database };
}

const insertNote = (executor: SqlExecutor, text: string) =>
  executor.executeSql('INSERT INTO notes VALUES (?)', [text]);

async function insertSmallAndLargeNote(transaction: SqlExecutor) {
  await insertNote(transaction, 'small');
  await insertNote(transaction, 'x'.repeat(20_000));
}

it('reports a full disk as the cause of a failed transaction', async () => {
  const { storage, database } = await openNoteDatabase();
  storage.setDiskFull(true);

  await expect(
    database.runTransaction(insertSmallAndLargeNote),
  ).rejects.toThrow('database or disk is full');
});

it('shows no row of a failing transaction to a concurrent read', async () => {
  const { storage, database } = await openNoteDatabase();
  storage.setDiskFull(true);

  const [, read] = await Promise.allSettled([
    database.runTransaction(insertSmallAndLargeNote),
    database.executeSql('SELECT * FROM notes'),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: [] });
});

it('runs concurrent transactions one after the other', async () => {
  const { database } = await openNoteDatabase();
  const insertTwice = (text: string) =>
    database.runTransaction(async transaction => {
      await insertNote(transaction, text);
      await insertNote(transaction, text);
    });

  await Promise.all([insertTwice('a'), insertTwice('b')]);

  expect(
    await database.executeSql(
      "SELECT group_concat(text, '') AS texts FROM notes",
    ),
  ).toEqual([{ texts: 'aabb' }]);
});

it('reports only the transactions that commit', async () => {
  const { storage, database } = await openNoteDatabase();
  const handleCommit = jest.fn();
  database.onCommit(handleCommit);
  storage.setDiskFull(true);

  await Promise.allSettled([
    database.runTransaction(insertSmallAndLargeNote),
    database.runTransaction(transaction => insertNote(transaction, 'small')),
  ]);

  expect(handleCommit).toHaveBeenCalledTimes(1);
});
