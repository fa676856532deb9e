import { findRoute, insertRoute } from '../../database/phone/routeRepository';
import { insertSession } from '../../database/phone/sessionRepository';
import { isSessionStoredOrDeleted } from '../../database/sync/deletedSessionRepository';
import {
  readWatchInstallationId,
  writeWatchInstallationId,
} from '../../database/sync/installationRepository';
import { resetWatchRouteStatuses } from '../../database/sync/routeStatusRepository';
import { writeLastSyncedAt } from '../../database/sync/watchSummaryRepository';
import type { RecordedSession } from '../../domain/sessions/types';
import { isFromWatch, type WatchMessageBody } from '../../domain/sync/messages';
import type { SqlExecutor } from '../../services/SqlConnection';
import {
  queueBestTimeUpdate,
  queueRouteManifest,
  queueWatchContent,
} from './phoneQueue';
import type { MessageReceiver, SyncNotice, SyncServices } from './types';

export function createPhoneReceiver(
  services: SyncServices,
): MessageReceiver<WatchMessageBody> {
  const { database, clock } = services;
  return {
    acceptsMessage: isFromWatch,

    storeMessage: message =>
      database.runTransaction(async transaction => {
        const now = new Date(clock.getEpochMs()).toISOString();
        await writeLastSyncedAt(transaction, now);
        if (message.type === 'watch.hello') {
          await registerWatch(transaction, services, message.installationId);
          return { supersededAt: null, notice: null };
        }
        const notice = await storeSession(transaction, services, message);
        return { supersededAt: null, notice };
      }),
  };
}

async function registerWatch(
  transaction: SqlExecutor,
  services: SyncServices,
  installationId: string,
): Promise<void> {
  const previousId = await readWatchInstallationId(transaction);
  if (installationId === previousId) {
    return;
  }
  await writeWatchInstallationId(transaction, installationId);
  // A newly installed phone sends no manifest, because the watch may hold the only copy of a route.
  if (previousId !== null) {
    await queueRouteManifest(transaction, services);
  }
  await resetWatchRouteStatuses(transaction);
  await queueWatchContent(transaction, services);
}

async function storeSession(
  transaction: SqlExecutor,
  services: SyncServices,
  { session, track, route }: RecordedSession,
): Promise<SyncNotice | null> {
  if (await isSessionStoredOrDeleted(transaction, session.id)) {
    return null;
  }
  const storedRoute = await findRoute(transaction, route.id);
  if (storedRoute === null) {
    await insertRoute(transaction, { ...route, syncedToWatchAt: null });
  }
  await insertSession(transaction, {
    session: { ...session, status: 'transferred' },
    track,
    route,
  });
  await queueBestTimeUpdate(transaction, services, session);
  return storedRoute === null
    ? { type: 'routeRestored', routeName: route.name }
    : {
        type: 'sessionReceived',
        sessionId: session.id,
        routeName: storedRoute.name,
      };
}
