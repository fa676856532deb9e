import initSqlJs from 'sql.js';
import { SqlJsStorage } from './fakes/SqlJsStorage';

export async function createTestStorage() {
  const { Database } = await initSqlJs();
  return new SqlJsStorage(new Database());
}
