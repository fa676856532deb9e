import {
  readWatchInstallationId,
  writeWatchInstallationId,
} from '../../database/sync/installationRepository';
import {
  queueMessages,
  type QueueServices,
} from '../../database/sync/outboxRepository';
import type { SqlExecutor } from '../../services/SqlConnection';
import { MessageExchange } from './MessageExchange';
import type { RunningSync, SyncServices } from './types';
import { createWatchReceiver } from './watchReceiver';
import { createWatchSender } from './watchSender';

export async function startWatchSync(
  services: SyncServices,
): Promise<RunningSync> {
  try {
    await services.database.runTransaction(transaction =>
      queueHello(transaction, services),
    );
  } catch (error) {
    // A watch with full storage must still start, since transferring its sessions frees space.
    services.diagnostics.logEvent('Hello queueing failed', error);
  }
  return new MessageExchange(
    services,
    createWatchSender(services),
    createWatchReceiver(services),
  );
}

/** Runs in the transaction that saves the session. */
export function queueSessionTransfer(
  transaction: SqlExecutor,
  services: QueueServices,
  sessionId: string,
): Promise<void> {
  return queueMessages(transaction, services, [
    { type: 'session.transfer', subjectId: sessionId },
  ]);
}

/** Sent at each launch, because the phone may have been reinstalled or used with another watch. */
async function queueHello(
  transaction: SqlExecutor,
  services: QueueServices,
): Promise<void> {
  if ((await readWatchInstallationId(transaction)) === null) {
    await writeWatchInstallationId(transaction, services.createId());
  }
  await queueMessages(transaction, services, [
    { type: 'watch.hello', subjectId: 'watch.hello' },
  ]);
}
