import { getChunkId, getTransferId, type Chunk } from './chunks';

/** 4 MB, which is over 50 hours of track. */
export const MAX_INCOMPLETE_CHUNK_COUNT = 128;

export interface InboxChunk extends Chunk {
  entryId: string;
}

interface GroupedChunks {
  /** The chunks of each transfer that can be joined, oldest transfer first. */
  completeTransfers: InboxChunk[][];
  /** Duplicates, and the chunks of evicted transfers. */
  obsoleteChunks: InboxChunk[];
}

/** `chunks` is in order of arrival. A chunk that is in neither result waits for the rest of its transfer. */
export function groupChunks(chunks: readonly InboxChunk[]): GroupedChunks {
  const chunkIds = new Set<string>();
  const duplicateChunks: InboxChunk[] = [];
  const transfersById = new Map<string, InboxChunk[]>();
  for (const chunk of [...chunks].reverse()) {
    if (chunkIds.has(getChunkId(chunk))) {
      duplicateChunks.push(chunk);
    } else {
      chunkIds.add(getChunkId(chunk));
      const transfer = transfersById.get(getTransferId(chunk)) ?? [];
      transfersById.set(getTransferId(chunk), [...transfer, chunk]);
    }
  }

  const newestFirst = [...transfersById.values()];
  const incompleteTransfers = newestFirst.filter(
    transfer => !isComplete(transfer),
  );
  return {
    completeTransfers: newestFirst.filter(isComplete).reverse(),
    obsoleteChunks: [
      ...duplicateChunks,
      ...selectEvictedChunks(incompleteTransfers),
    ],
  };
}

function isComplete(transfer: readonly Chunk[]): boolean {
  return transfer.length === transfer[0].chunkCount;
}

/**
 * A transfer whose message was replaced never completes. Eviction loses no data, because the
 * sender retries until the ack. The newest transfer is exempt, so that any size can complete.
 */
function selectEvictedChunks(newestFirst: InboxChunk[][]): InboxChunk[] {
  return newestFirst.slice(1).flat().slice(MAX_INCOMPLETE_CHUNK_COUNT);
}
