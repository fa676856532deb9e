import { removeRoute } from '../../database/phone/routeRepository';
import { recordRouteSessionDeletions } from '../../database/sync/deletedSessionRepository';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueRouteDelete } from '../sync/phoneQueue';

export function deleteRoute(
  runtime: PhoneRuntime,
  routeId: string,
): Promise<void> {
  return runtime.database.runTransaction(async transaction => {
    await recordRouteSessionDeletions(transaction, routeId);
    await removeRoute(transaction, routeId);
    // A restored route can be on the watch although this installation never sent it.
    await queueRouteDelete(transaction, runtime, routeId);
  });
}
