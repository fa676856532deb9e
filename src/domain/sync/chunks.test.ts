import {
  formatChunk,
  getChunkId,
  joinChunks,
  parseChunk,
  splitIntoChunks,
} from './chunks';
import { MalformedMessageError, NewerProtocolError } from './linkErrors';

describe('splitIntoChunks', () => {
  it('keeps each chunk within 32,000 bytes with the longest id', () => {
    const chunks = splitIntoChunks('i'.repeat(64), 'a'.repeat(400_000));

    const byteCounts = chunks.map(chunk =>
      Buffer.byteLength(formatChunk(chunk)),
    );

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(32_000);
  });

  it.each([0, 1, 2, 3])(
    'splits no surrogate pair at byte offset %i',
    offset => {
      const json = 'a'.repeat(offset) + '💧'.repeat(20_000);

      const chunks = splitIntoChunks('id', json);

      const payloads = chunks.map(chunk =>
        Buffer.from(chunk.payload).toString(),
      );
      expect(payloads.join('')).toBe(json);
    },
  );

  it('keeps a byte order mark at the start of a payload', () => {
    const chunks = splitIntoChunks('id', `${'a'.repeat(31_900)}\ufeffb`);

    expect(chunks[1].payload).toBe('\ufeffb');
  });
});

describe('joinChunks', () => {
  it('joins chunks in any order', () => {
    const json = '0123456'.repeat(10_000);

    expect(joinChunks(splitIntoChunks('id', json).reverse())).toBe(json);
  });

  it('rejects a changed payload', () => {
    const [chunk] = splitIntoChunks('id', '[1,2]');

    expect(() => joinChunks([{ ...chunk, payload: '[2,1]' }])).toThrow(
      MalformedMessageError,
    );
  });
});

describe('getChunkId', () => {
  it('differs when a retry encodes the message differently', () => {
    const [first] = splitIntoChunks('id', '{"a":1,"b":2}');
    const [second] = splitIntoChunks('id', '{"b":2,"a":1}');

    expect(getChunkId(first)).not.toBe(getChunkId(second));
  });
});

describe('parseChunk', () => {
  it.each([
    '',
    'waylark/0 id 00000001 0 1\n',
    'waylark/1 id 00000001 0 1',
    'waylark/1 id 00000001 1 1\n',
    'waylark/1 id 00000001 0 10000\n',
    'waylark/1 a/b 00000001 0 1\n',
  ])('rejects %j', text => {
    expect(() => parseChunk(text)).toThrow(MalformedMessageError);
  });

  it('recognizes a newer version whatever follows its number', () => {
    expect(() => parseChunk('waylark/2 anything')).toThrow(NewerProtocolError);
  });
});
