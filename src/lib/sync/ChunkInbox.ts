import {
  getTransferId,
  joinChunks,
  parseChunk,
} from '../../domain/sync/chunks';
import { decodeMessage } from '../../domain/sync/messageCodec';
import type { WatchMessage } from '../../domain/sync/messages';
import { groupChunks, type InboxChunk } from '../../domain/sync/transfers';
import type { Listener, Unsubscribe } from '../../services/Emitter';
import type { LinkTransport } from '../../services/LinkTransport';
import type { MessageHandler } from '../../services/WatchLink';
import { createSerialTask } from './createSerialTask';

/**
 * Turns the transport's inbox into messages. Chunks stay on disk until their message is stored,
 * so a transfer continues after a restart.
 */
export class ChunkInbox {
  private handler: MessageHandler | null = null;
  /** Each new chunk retries these, and decoding a long session takes most of a second. */
  private readonly unstoredMessagesById = new Map<string, WatchMessage>();
  private readonly requestDrain: () => void;

  constructor(
    private readonly transport: LinkTransport,
    private readonly reportError: Listener<unknown>,
  ) {
    this.requestDrain = createSerialTask(() => this.drainInbox(), reportError);
  }

  setHandler(handler: MessageHandler): Unsubscribe {
    this.handler = handler;
    const unsubscribe = this.transport.onInboxChange(this.requestDrain);
    this.requestDrain();
    return () => {
      unsubscribe();
      this.handler = null;
    };
  }

  private async drainInbox(): Promise<void> {
    const { completeTransfers, obsoleteChunks } = groupChunks(
      await this.readChunks(),
    );
    await this.removeChunks(obsoleteChunks);
    for (const chunks of completeTransfers) {
      await this.processTransfer(chunks);
    }
  }

  private async processTransfer(chunks: InboxChunk[]): Promise<void> {
    const transferId = getTransferId(chunks[0]);
    const message =
      this.unstoredMessagesById.get(transferId) ?? this.decodeTransfer(chunks);
    if (message === null || (await this.deliverMessage(message))) {
      this.unstoredMessagesById.delete(transferId);
      await this.removeChunks(chunks);
    } else {
      this.unstoredMessagesById.set(transferId, message);
    }
  }

  /** Reports and removes the entries that are not chunks of this protocol version. */
  private async readChunks(): Promise<InboxChunk[]> {
    const chunks: InboxChunk[] = [];
    for (const { entryId, text } of await this.transport.readInbox()) {
      try {
        chunks.push({ ...parseChunk(text), entryId });
      } catch (error) {
        this.reportError(error);
        await this.transport.removeInboxEntries([entryId]);
      }
    }
    return chunks;
  }

  private decodeTransfer(chunks: InboxChunk[]): WatchMessage | null {
    try {
      return decodeMessage(joinChunks(chunks));
    } catch (error) {
      this.reportError(error);
      return null;
    }
  }

  /** Returns whether the handler stored `message`. The handler reports its own failures. */
  private async deliverMessage(message: WatchMessage): Promise<boolean> {
    if (this.handler === null) {
      return false;
    }
    try {
      await this.handler(message);
      return true;
    } catch {
      return false;
    }
  }

  private async removeChunks(chunks: InboxChunk[]): Promise<void> {
    if (chunks.length > 0) {
      await this.transport.removeInboxEntries(
        chunks.map(chunk => chunk.entryId),
      );
    }
  }
}
