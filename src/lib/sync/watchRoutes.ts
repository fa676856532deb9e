import {
  findWatchStatus,
  markAllRoutesWaiting,
  updateRouteStatus,
} from '../../database/sync/routeStatusRepository';
import {
  queueRouteDelete,
  queueRouteManifest,
  queueRouteUpsert,
  queueWatchContent,
} from './phoneQueue';
import type { SyncServices } from './types';

export function sendRouteToWatch(
  runtime: SyncServices,
  routeId: string,
): Promise<void> {
  return runtime.database.runTransaction(async transaction => {
    if ((await findWatchStatus(transaction, routeId)) === null) {
      throw new RangeError(`routeId ${routeId} does not exist`);
    }
    await queueRouteUpsert(transaction, runtime, routeId);
  });
}

export function removeRouteFromWatch(
  runtime: SyncServices,
  routeId: string,
): Promise<void> {
  return runtime.database.runTransaction(async transaction => {
    await updateRouteStatus(transaction, routeId, {
      watchStatus: 'notSent',
      syncedToWatchAt: null,
    });
    await queueRouteDelete(transaction, runtime, routeId);
  });
}

/** Sends the settings and every route, and removes from the watch the routes that the phone does not have. */
export function resyncAllRoutes(runtime: SyncServices): Promise<void> {
  return runtime.database.runTransaction(async transaction => {
    await queueRouteManifest(transaction, runtime);
    await markAllRoutesWaiting(transaction);
    await queueWatchContent(transaction, runtime);
  });
}
