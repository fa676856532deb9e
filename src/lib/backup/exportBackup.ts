import { countRecords } from '../../database/phone/recordCountRepository';
import { findRouteCopy } from '../../database/phone/routeCopyRepository';
import { findRoute, listRouteIds } from '../../database/phone/routeRepository';
import {
  findSession,
  listSessionIds,
} from '../../database/phone/sessionRepository';
import { readSettings } from '../../database/settingsRepository';
import { readTrackBlocks } from '../../database/trackRepository';
import { BackupEncoder } from '../../domain/backup/BackupEncoder';
import type { BackupRecord } from '../../domain/backup/backupFormat';
import type { Route } from '../../domain/routes/types';
import { formatIsoDate } from '../../domain/units/localTime';
import type { ShareOutcome } from '../../services/ShareSheet';
import type { SqlExecutor } from '../../services/SqlConnection';
import { shareTextFile, type AppendText } from '../files/shareTextFile';
import { getDeviceLocalTime } from '../getDeviceLocalTime';
import type { PhoneRuntime } from '../phoneRuntime';
import { throwIfAborted, type TaskControls } from '../tasks/taskControls';

/** Writes all routes, sessions and settings to one file, and opens the share sheet on it. */
export function exportBackup(
  runtime: PhoneRuntime,
  controls: TaskControls = {},
): Promise<ShareOutcome> {
  const localTime = getDeviceLocalTime(runtime.clock);
  return shareTextFile(runtime, {
    fileName: `waylark-backup_${formatIsoDate(localTime)}.jsonl`,
    mimeType: 'application/octet-stream',
    writeContent: appendText =>
      writeBackup(runtime.database, localTime.timestamp, appendText, controls),
  });
}

async function writeBackup(
  database: SqlExecutor,
  createdAt: string,
  appendText: AppendText,
  { signal, onProgress }: TaskControls,
): Promise<void> {
  const { routeCount, sessionCount } = await countRecords(database);
  const encoder = new BackupEncoder();

  let writtenCount = 0;
  async function appendRecord(record: BackupRecord): Promise<void> {
    throwIfAborted(signal);
    await appendText(encoder.encodeRecord(record));
    if (record.type !== 'routeCopy') {
      writtenCount += 1;
      onProgress?.(Math.min(1, writtenCount / (routeCount + sessionCount)));
    }
  }

  const settings = await readSettings(database);
  await appendText(encoder.encodeHeader(createdAt, settings));
  for (const routeId of await listRouteIds(database)) {
    await readRouteRecords(database, routeId, appendRecord);
  }
  await appendText(encoder.encodeEnd());
}

/** Holds one session in memory at a time, and skips anything that is deleted meanwhile. */
async function readRouteRecords(
  database: SqlExecutor,
  routeId: string,
  onRecord: (record: BackupRecord) => Promise<void>,
): Promise<void> {
  const route = await findRoute(database, routeId);
  if (route === null) {
    return;
  }
  await onRecord({ type: 'route', route: { ...route, syncedToWatchAt: null } });

  let routeCopy: Route | null = null;
  for (const sessionId of await listSessionIds(database, routeId)) {
    // The track is read first, so a session that still exists afterward had all its blocks.
    const trackBlocks = await readTrackBlocks(database, sessionId);
    const session = await findSession(database, sessionId);
    if (session && session.routeVersion !== routeCopy?.updatedAt) {
      routeCopy = await findRouteCopy(database, session);
      if (routeCopy) {
        await onRecord({ type: 'routeCopy', route: routeCopy });
      }
    }
    if (session && routeCopy) {
      await onRecord({ type: 'session', session, trackBlocks });
    }
  }
}
