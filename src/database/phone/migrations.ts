import type { Migration } from '../openDatabase';
import { PHONE_SYNC_TABLES } from '../sync/syncTables';

// Android 7 has SQLite 3.9: no UPSERT, RETURNING, TRUE, row values or window functions.
// Large columns come last in a table, so that reading the others skips their overflow pages.
const VERSION_1: Migration = [
  'CREATE TABLE properties (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL)',

  `CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    isLoop INTEGER NOT NULL,
    totalDistanceM REAL NOT NULL,
    pointCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    syncedToWatchAt TEXT,
    watchStatus TEXT NOT NULL DEFAULT 'notSent',
    tagsJson TEXT NOT NULL,
    outlineJson TEXT NOT NULL,
    pathKey TEXT NOT NULL,
    pointsJson TEXT NOT NULL
  )`,
  'CREATE INDEX routesByName ON routes (normalizedName, id)',
  'CREATE INDEX routesByDate ON routes (updatedAt, id)',

  // The sort columns are repeated here, so that a tag's first page is read from an index.
  `CREATE TABLE routeTags (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    tagKey TEXT NOT NULL,
    tag TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (routeId, tagKey)
  )`,
  'CREATE INDEX routeTagsByName ON routeTags (tagKey, normalizedName, routeId)',
  'CREATE INDEX routeTagsByDate ON routeTags (tagKey, updatedAt, routeId)',

  `CREATE TABLE places (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    emoji TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL
  )`,
  'CREATE INDEX placesByRoute ON places (routeId)',

  // One row for each version of a route that a session followed.
  `CREATE TABLE routeCopies (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    routeVersion TEXT NOT NULL,
    pathKey TEXT NOT NULL,
    routeJson TEXT NOT NULL,
    PRIMARY KEY (routeId, routeVersion)
  )`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    routeVersion TEXT NOT NULL,
    startAt TEXT NOT NULL,
    endAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    movingDurationS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    avgHr INTEGER,
    minHr INTEGER,
    maxHr INTEGER,
    pointsReached INTEGER NOT NULL,
    routeDurationS INTEGER,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    checkpointSplitsJson TEXT NOT NULL,
    progressProfileJson TEXT NOT NULL
  )`,
  'CREATE INDEX sessionsByRoute ON sessions (routeId, startAt)',

  `CREATE TABLE trackBlocks (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    columnsJson TEXT NOT NULL
  )`,
  'CREATE INDEX trackBlocksBySession ON trackBlocks (sessionId)',

  ...PHONE_SYNC_TABLES,
];

/** A released migration never changes. Append a new one. */
export const PHONE_MIGRATIONS: readonly Migration[] = [VERSION_1];
