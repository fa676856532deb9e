import { createTestStorage } from '../../test/createTestStorage';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const VERSION_1 = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('stored')",
];
const VERSION_2 = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7'];

it('applies only the missing migrations and keeps the data', async () => {
  const storage = await createTestStorage();
  await openDatabase(await storage.openConnection(), [VERSION_1]);

  const database = await openDatabase(await storage.openConnection(), [
    VERSION_1,
    VERSION_2,
  ]);

  expect(await database.executeSql('SELECT * FROM notes')).toEqual([
    { text: 'stored', rank: 7 },
  ]);
});

it('rolls back a migration that fails halfway', async () => {
  const storage = await createTestStorage();
  await Promise.allSettled([
    openDatabase(await storage.openConnection(), [
      VERSION_1,
      [...VERSION_2, 'INVALID'],
    ]),
  ]);

  const database = await openDatabase(await storage.openConnection(), [
    VERSION_1,
  ]);

  expect(await database.executeSql('SELECT * FROM notes')).toEqual([
    { text: 'stored' },
  ]);
});

it('refuses a newer database without changing it', async () => {
  const storage = await createTestStorage();
  await openDatabase(await storage.openConnection(), [VERSION_1, VERSION_2]);
  const originalBytes = storage.sqlite.export();

  await expect(
    openDatabase(await storage.openConnection(), [VERSION_1]),
  ).rejects.toThrow(NewerDatabaseError);

  expect(storage.sqlite.export()).toEqual(originalBytes);
});
