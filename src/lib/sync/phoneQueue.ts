import { findBestSession } from '../../database/phone/sessionRepository';
import {
  queueMessages,
  type QueueServices,
} from '../../database/sync/outboxRepository';
import {
  findWatchStatus,
  listWatchRouteIds,
  updateRouteStatus,
} from '../../database/sync/routeStatusRepository';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';

// Each function runs in the transaction of the change that it announces.

export async function queueRouteUpsert(
  transaction: SqlExecutor,
  services: QueueServices,
  routeId: string,
): Promise<void> {
  await updateRouteStatus(transaction, routeId, { watchStatus: 'waiting' });
  await queueMessages(transaction, services, [
    { type: 'route.upsert', subjectId: routeId },
  ]);
}

/** Sends the route and its best time again, if the route was sent to the watch before. */
export async function queueRouteUpdate(
  transaction: SqlExecutor,
  services: QueueServices,
  routeId: string,
): Promise<void> {
  const watchStatus = await findWatchStatus(transaction, routeId);
  if (watchStatus !== null && watchStatus !== 'notSent') {
    await queueRouteUpsert(transaction, services, routeId);
  }
}

/** Updates the watch if `session` holds its route's best time. Call it after an insert or before a removal. */
export async function queueBestTimeUpdate(
  transaction: SqlExecutor,
  services: QueueServices,
  session: Session,
): Promise<void> {
  const bestSession = await findBestSession(transaction, session.routeId);
  if (bestSession?.id === session.id) {
    await queueRouteUpdate(transaction, services, session.routeId);
  }
}

export function queueRouteDelete(
  transaction: SqlExecutor,
  services: QueueServices,
  routeId: string,
): Promise<void> {
  return queueMessages(transaction, services, [
    { type: 'route.delete', subjectId: routeId },
  ]);
}

export function queueSettingsUpdate(
  transaction: SqlExecutor,
  services: QueueServices,
): Promise<void> {
  return queueMessages(transaction, services, [
    { type: 'settings.update', subjectId: 'settings.update' },
  ]);
}

/** Call it before queueing the routes, because the watch ignores route messages older than a manifest. */
export function queueRouteManifest(
  transaction: SqlExecutor,
  services: QueueServices,
): Promise<void> {
  return queueMessages(transaction, services, [
    { type: 'route.manifest', subjectId: 'route.manifest' },
  ]);
}

/** Queues the settings and every route that belongs on the watch. */
export async function queueWatchContent(
  transaction: SqlExecutor,
  services: QueueServices,
): Promise<void> {
  const routeIds = await listWatchRouteIds(transaction);
  await queueSettingsUpdate(transaction, services);
  await queueMessages(
    transaction,
    services,
    routeIds.map(subjectId => ({ type: 'route.upsert', subjectId })),
  );
}
