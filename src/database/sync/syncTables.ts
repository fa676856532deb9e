import type { Migration } from '../openDatabase';

// These statements belong to version 1 of each database. A change needs a new migration.

// A row names what to send. The content is read from its own table at each attempt.
const OUTBOX_TABLE = `CREATE TABLE outbox (
  subjectId TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  messageId TEXT NOT NULL UNIQUE,
  queuedAt TEXT NOT NULL
)`;

export const PHONE_SYNC_TABLES: Migration = [
  OUTBOX_TABLE,
  'CREATE TABLE deletedSessions (id TEXT PRIMARY KEY)',
];

export const WATCH_SYNC_TABLES: Migration = [
  OUTBOX_TABLE,
  // The last message applied to each subject. A deleted route keeps its row as a tombstone.
  'CREATE TABLE appliedMessages (subjectId TEXT PRIMARY KEY, queuedAt TEXT NOT NULL)',
];
