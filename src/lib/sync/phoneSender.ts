import { findRoute } from '../../database/phone/routeRepository';
import { findBestSession } from '../../database/phone/sessionRepository';
import { readSettings } from '../../database/settingsRepository';
import {
  advanceQueuedAt,
  queueMessages,
  type OutboxEntry,
} from '../../database/sync/outboxRepository';
import {
  listWatchRouteIds,
  markRouteSent,
  updateRouteStatus,
} from '../../database/sync/routeStatusRepository';
import { writeLastSyncedAt } from '../../database/sync/watchSummaryRepository';
import type { PhoneMessageBody } from '../../domain/sync/messages';
import type { SqlExecutor } from '../../services/SqlConnection';
import type { MessageSender, SyncServices } from './types';

export function createPhoneSender(
  services: SyncServices,
): MessageSender<PhoneMessageBody> {
  const { database, clock } = services;
  return {
    readBody: entry => readMessageBody(database, entry),

    async handleSent({ type, messageId }) {
      if (type === 'route.upsert') {
        await database.runTransaction(transaction =>
          markRouteSent(transaction, messageId),
        );
      }
    },

    async handleAck(transaction, entry, { supersededAt }) {
      const now = new Date(clock.getEpochMs()).toISOString();
      await writeLastSyncedAt(transaction, now);
      if (supersededAt !== null) {
        // `entry` is the newest message for its subject, so it must still take effect. The watch
        // can hold a later `queuedAt` from an earlier installation whose clock was ahead.
        await advanceQueuedAt(transaction, supersededAt);
        await queueMessages(transaction, services, [entry]);
      } else if (entry.type === 'route.upsert') {
        await updateRouteStatus(transaction, entry.subjectId, {
          watchStatus: 'onWatch',
          syncedToWatchAt: now,
        });
      }
    },
  };
}

async function readMessageBody(
  executor: SqlExecutor,
  { type, subjectId }: OutboxEntry<PhoneMessageBody>,
): Promise<PhoneMessageBody | null> {
  switch (type) {
    case 'route.upsert': {
      const route = await findRoute(executor, subjectId);
      const bestSession = await findBestSession(executor, subjectId);
      const bestProgressProfile = bestSession?.progressProfile ?? null;
      return route && { type, route, bestProgressProfile };
    }
    case 'route.delete':
      return { type, id: subjectId };
    case 'route.manifest':
      return { type, routeIds: await listWatchRouteIds(executor) };
    case 'settings.update': {
      const { unit, diagnosticsEnabled } = await readSettings(executor);
      return { type, unit, diagnosticsEnabled };
    }
  }
}
