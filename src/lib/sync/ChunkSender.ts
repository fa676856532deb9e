import {
  formatChunk,
  getChunkId,
  getTransferId,
  splitIntoChunks,
} from '../../domain/sync/chunks';
import { encodeMessage } from '../../domain/sync/messageCodec';
import type { WatchMessage } from '../../domain/sync/messages';
import type { LinkTransport } from '../../services/LinkTransport';

/** Resumes an interrupted transfer, so that it completes over connections too short for all of it. */
export class ChunkSender {
  private readonly resumeIndexesByTransferId = new Map<string, number>();

  constructor(private readonly transport: LinkTransport) {}

  async sendMessage(message: WatchMessage): Promise<void> {
    const chunks = splitIntoChunks(
      message.type === 'ack' ? message.id : message.messageId,
      encodeMessage(message),
    );
    const transferId = getTransferId(chunks[0]);
    const resumeIndex = this.resumeIndexesByTransferId.get(transferId) ?? 0;
    for (const chunk of chunks.slice(resumeIndex)) {
      await this.transport.sendChunk(getChunkId(chunk), formatChunk(chunk));
      this.resumeIndexesByTransferId.set(transferId, chunk.chunkIndex + 1);
    }
    this.resumeIndexesByTransferId.delete(transferId);
  }
}
