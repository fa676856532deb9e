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
import { getDeviceLocalTime } from '../getDeviceLocalTime';
import type { PhoneRuntime } from '../phoneRuntime';
import { throwIfAborted, type TaskControls } from '../tasks/taskControls';

/** Writes all routes, sessions and settings to one file, and opens the share sheet on it. */
export async function exportBackup(
  runtime: PhoneRuntime,
  { signal, onProgress }: TaskControls = {},
): Promise<ShareOutcome> {
  const { clock, database, fileSystem, shareSheet } = runtime;
  const localTime = getDeviceLocalTime(clock);
  const { routeCount, sessionCount } = await countRecords(database);
  const encoder = new BackupEncoder();
  const uri = await fileSystem.writeCacheFile(
    `waylark-backup_${formatIsoDate(localTime)}.jsonl`,
    encoder.encodeHeader(localTime.timestamp, await readSettings(database)),
  );

  let writtenCount = 0;
  async function appendRecord(record: BackupRecord): Promise<void> {
    throwIfAborted(signal);
    await fileSystem.appendText(uri, encoder.encodeRecord(record));
    if (record.type !== 'routeCopy') {
      writtenCount += 1;
      onProgress?.(Math.min(1, writtenCount / (routeCount + sessionCount)));
    }
  }

  try {
    for (const routeId of await listRouteIds(database)) {
      await readRouteRecords(database, routeId, appendRecord);
    }
    await fileSystem.appendText(uri, encoder.encodeEnd());
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
  return shareSheet.shareFile({ uri, mimeType: 'application/octet-stream' });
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
