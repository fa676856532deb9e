import { groupChunks, MAX_INCOMPLETE_CHUNK_COUNT } from './transfers';

function createChunk(
  messageId: string,
  chunkIndex: number,
  chunkCount: number,
) {
  const entryId = `${messageId}-${chunkIndex}`;
  return {
    entryId,
    messageId,
    chunkIndex,
    chunkCount,
    checksum: '00000001',
    payload: '',
  };
}

it('separates interleaved transfers in order of completion', () => {
  const chunks = [
    createChunk('a', 1, 2),
    createChunk('b', 0, 1),
    createChunk('a', 0, 2),
  ];

  const { completeTransfers } = groupChunks(chunks);

  expect(completeTransfers).toEqual([[chunks[1]], [chunks[2], chunks[0]]]);
});

it('discards a duplicate without counting it toward its transfer', () => {
  const chunk = createChunk('a', 0, 2);

  const groups = groupChunks([chunk, { ...chunk, entryId: 'copy' }]);

  expect(groups).toEqual({ completeTransfers: [], obsoleteChunks: [chunk] });
});

it('evicts the oldest incomplete transfer over the limit', () => {
  const chunks = Array.from(
    { length: MAX_INCOMPLETE_CHUNK_COUNT + 2 },
    (_, index) => createChunk(String(index), 0, 2),
  );

  expect(groupChunks(chunks).obsoleteChunks).toEqual([chunks[0]]);
});

it('keeps the newest transfer whatever its size', () => {
  const chunks = Array.from({ length: 499 }, (_, index) =>
    createChunk('a', index, 500),
  );

  expect(groupChunks(chunks).obsoleteChunks).toEqual([]);
});
