import { readSettings, writeSettings } from '../../database/settingsRepository';
import {
  findLaterQueuedAt,
  recordAppliedMessage,
} from '../../database/sync/appliedMessageRepository';
import {
  listWatchRouteSummaries,
  removeWatchRoute,
  upsertWatchRoute,
} from '../../database/watch/watchRouteRepository';
import {
  isFromPhone,
  type PhoneMessageBody,
  type QueuedMessage,
} from '../../domain/sync/messages';
import type { SqlExecutor } from '../../services/SqlConnection';
import type { MessageReceiver, SyncServices } from './types';

type PhoneMessage = QueuedMessage<PhoneMessageBody>;

export function createWatchReceiver({
  database,
  diagnostics,
}: SyncServices): MessageReceiver<PhoneMessageBody> {
  return {
    acceptsMessage: isFromPhone,

    async storeMessage(message) {
      const supersededAt = await database.runTransaction(
        async transaction =>
          (await findSupersededAt(transaction, message)) ??
          applyMessage(transaction, message),
      );
      if (message.type === 'settings.update' && supersededAt === null) {
        diagnostics.setEnabled(message.diagnosticsEnabled);
      }
      return { supersededAt, notice: null };
    },
  };
}

/** A later message for the same subject overrules `message`. A later manifest overrules any route message. */
async function findSupersededAt(
  executor: SqlExecutor,
  message: PhoneMessage,
): Promise<string | null> {
  const { type, queuedAt } = message;
  const subjectId = getSubjectId(message);
  const laterQueuedAt = await findLaterQueuedAt(executor, subjectId, queuedAt);
  return type === 'route.upsert' || type === 'route.delete'
    ? (laterQueuedAt ?? findLaterQueuedAt(executor, 'route.manifest', queuedAt))
    : laterQueuedAt;
}

function getSubjectId(message: PhoneMessage): string {
  switch (message.type) {
    case 'route.upsert':
      return message.route.id;
    case 'route.delete':
      return message.id;
    default:
      return message.type;
  }
}

/** Returns the `supersededAt` of the ack. */
async function applyMessage(
  transaction: SqlExecutor,
  message: PhoneMessage,
): Promise<string | null> {
  const { queuedAt } = message;
  await recordAppliedMessage(transaction, getSubjectId(message), queuedAt);
  switch (message.type) {
    case 'route.upsert':
      await upsertWatchRoute(transaction, message);
      return null;
    case 'route.delete':
      await removeWatchRoute(transaction, message.id);
      return null;
    case 'route.manifest':
      return removeUnlistedRoutes(
        transaction,
        new Set(message.routeIds),
        queuedAt,
      );
    case 'settings.update':
      await writeSettings(transaction, {
        ...(await readSettings(transaction)),
        unit: message.unit,
        diagnosticsEnabled: message.diagnosticsEnabled,
      });
      return null;
  }
}

/** Keeps the unlisted routes that were queued after the manifest, and returns their latest `queuedAt`. */
async function removeUnlistedRoutes(
  transaction: SqlExecutor,
  listedIds: ReadonlySet<string>,
  queuedAt: string,
): Promise<string | null> {
  const routes = await listWatchRouteSummaries(transaction);
  const laterTimestamps: string[] = [];
  for (const { id } of routes.filter(route => !listedIds.has(route.id))) {
    const laterQueuedAt = await findLaterQueuedAt(transaction, id, queuedAt);
    if (laterQueuedAt === null) {
      await removeWatchRoute(transaction, id);
    } else {
      laterTimestamps.push(laterQueuedAt);
    }
  }
  return laterTimestamps.sort().at(-1) ?? null;
}
