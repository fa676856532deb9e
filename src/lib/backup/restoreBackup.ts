import { insertRouteCopy } from '../../database/phone/routeCopyRepository';
import {
  findRoute,
  insertRoute,
  updateRoute,
} from '../../database/phone/routeRepository';
import {
  findSession,
  insertSessionRow,
} from '../../database/phone/sessionRepository';
import { readSettings, writeSettings } from '../../database/settingsRepository';
import { appendTrackBlock } from '../../database/trackRepository';
import type {
  BackupRecord,
  RecordCounts,
} from '../../domain/backup/backupFormat';
import type { Route } from '../../domain/routes/types';
import type { Settings } from '../../domain/settings/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueRouteUpdate, queueSettingsUpdate } from '../sync/phoneQueue';
import type { TaskControls } from '../tasks/taskControls';
import { readBackup } from './readBackup';

/** The counts are of the routes and sessions that were added or updated. */
interface RestoreResult extends RecordCounts {
  settings: Settings;
}

/** Merges a backup in one transaction, so a damaged file, a full disk or an abort changes nothing. */
export async function restoreBackup(
  runtime: PhoneRuntime,
  uri: string,
  controls: TaskControls = {},
): Promise<RestoreResult> {
  const result = await runtime.database.runTransaction(transaction =>
    mergeBackup(transaction, runtime, uri, controls),
  );
  runtime.diagnostics.setEnabled(result.settings.diagnosticsEnabled);
  return result;
}

async function mergeBackup(
  transaction: SqlExecutor,
  runtime: PhoneRuntime,
  uri: string,
  controls: TaskControls,
): Promise<RestoreResult> {
  const counts = { routeCount: 0, sessionCount: 0 };
  const changedRouteIds = new Set<string>();

  async function mergeRecord(record: BackupRecord): Promise<void> {
    if (record.type === 'routeCopy') {
      await insertRouteCopy(transaction, record.route);
    }
    if (
      record.type === 'route' &&
      (await mergeRoute(transaction, record.route))
    ) {
      counts.routeCount += 1;
      changedRouteIds.add(record.route.id);
    }
    if (
      record.type === 'session' &&
      (await mergeSession(transaction, record))
    ) {
      counts.sessionCount += 1;
      changedRouteIds.add(record.session.routeId);
    }
  }

  const header = await readBackup(runtime.fileSystem, uri, {
    ...controls,
    onRecord: mergeRecord,
  });
  for (const routeId of changedRouteIds) {
    await queueRouteUpdate(transaction, runtime, routeId);
  }
  await queueSettingsUpdate(transaction, runtime);
  return {
    ...counts,
    settings: await mergeSettings(transaction, header.settings),
  };
}

/** Returns false when the phone already has this version of the route, or a newer one. */
async function mergeRoute(
  transaction: SqlExecutor,
  route: Route,
): Promise<boolean> {
  const storedRoute = await findRoute(transaction, route.id);
  if (storedRoute !== null && storedRoute.updatedAt >= route.updatedAt) {
    return false;
  }
  const writeRoute = storedRoute === null ? insertRoute : updateRoute;
  await writeRoute(transaction, { ...route, syncedToWatchAt: null });
  return true;
}

/** Returns false when the phone already has the session. */
async function mergeSession(
  transaction: SqlExecutor,
  { session, trackBlocks }: Extract<BackupRecord, { type: 'session' }>,
): Promise<boolean> {
  if ((await findSession(transaction, session.id)) !== null) {
    return false;
  }
  await insertSessionRow(transaction, session);
  for (const block of trackBlocks) {
    await appendTrackBlock(transaction, session.id, block);
  }
  return true;
}

/** A backup can turn diagnostics off, but never back on. */
async function mergeSettings(
  transaction: SqlExecutor,
  backupSettings: Settings,
): Promise<Settings> {
  const { diagnosticsEnabled } = await readSettings(transaction);
  const settings = {
    ...backupSettings,
    diagnosticsEnabled: diagnosticsEnabled && backupSettings.diagnosticsEnabled,
  };
  await writeSettings(transaction, settings);
  return settings;
}
