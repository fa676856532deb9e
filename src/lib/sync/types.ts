import type { Database } from '../../database/Database';
import type {
  OutboxEntry,
  QueueServices,
} from '../../database/sync/outboxRepository';
import type {
  AckMessage,
  MessageBody,
  QueuedMessage,
} from '../../domain/sync/messages';
import type { Listener, Unsubscribe } from '../../services/Emitter';
import type { SqlExecutor } from '../../services/SqlConnection';
import type { WatchLink } from '../../services/WatchLink';
import type { DiagnosticsLog } from '../diagnostics/DiagnosticsLog';

export interface SyncServices extends QueueServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  watchLink: WatchLink;
}

export type SyncNotice =
  | { type: 'sessionReceived'; sessionId: string; routeName: string }
  | { type: 'routeRestored'; routeName: string }
  | { type: 'updateRequired' | 'storageFull' };

export interface RunningSync {
  /** Notices from before the first subscription are delivered to the first listener. */
  onNotice: (listener: Listener<SyncNotice>) => Unsubscribe;
  stopSync: () => void;
}

/** What one device does with the messages that it sends. */
export interface MessageSender<Body extends MessageBody> {
  /** Returns null when the entry's subject no longer exists. */
  readBody(entry: OutboxEntry<Body>): Promise<Body | null>;
  /** Runs each time the link has accepted the message. */
  handleSent?(entry: OutboxEntry<Body>): Promise<void>;
  /** Runs in the transaction that removed `entry` from the outbox. */
  handleAck(
    transaction: SqlExecutor,
    entry: OutboxEntry<Body>,
    ack: AckMessage,
  ): Promise<void>;
}

interface ReceiveResult {
  supersededAt: AckMessage['supersededAt'];
  notice: SyncNotice | null;
}

/** What one device does with the messages that it receives. */
export interface MessageReceiver<Body extends MessageBody> {
  acceptsMessage(message: QueuedMessage): message is QueuedMessage & Body;
  /** Resolves after the commit. Must be idempotent. */
  storeMessage(message: QueuedMessage<Body>): Promise<ReceiveResult>;
}
