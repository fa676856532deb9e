import {
  formatChunk,
  joinChunks,
  parseChunk,
  splitIntoChunks,
} from '../../src/domain/sync/chunks';
import {
  decodeMessage,
  encodeMessage,
} from '../../src/domain/sync/messageCodec';
import type { WatchMessage } from '../../src/domain/sync/messages';
import messageVectors from '../vectors/link/messages.json';
import splittingVectors from '../vectors/link/splitting.json';

const MESSAGE_ID = '00000000-0000-4000-8000-000000000001';

describe.each(messageVectors)('$message.type', ({ message, chunkText }) => {
  it('encodes to the expected chunk', () => {
    const json = encodeMessage(message as WatchMessage);

    expect(splitIntoChunks(MESSAGE_ID, json).map(formatChunk)).toEqual([
      chunkText,
    ]);
  });

  it('decodes from the expected chunk', () => {
    const json = joinChunks([parseChunk(chunkText)]);

    expect(decodeMessage(json)).toEqual(message);
  });
});

it.each(splittingVectors)('splits $name', vector => {
  const text = vector.prefix + vector.repeatedText.repeat(vector.repeatCount);

  const chunks = splitIntoChunks(MESSAGE_ID, text);

  expect(chunks[0].checksum).toBe(vector.checksum);
  expect(chunks.map(chunk => Buffer.byteLength(chunk.payload))).toEqual(
    vector.payloadByteCounts,
  );
});
