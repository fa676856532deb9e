import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { MalformedMessageError, NewerProtocolError } from './linkErrors';

const PROTOCOL_VERSION = 1;

/** With its header, a chunk stays under 32,000 bytes. */
const MAX_PAYLOAD_BYTE_COUNT = 31_900;

const VERSION_PATTERN = /^waylark\/(\d+) /;
const HEADER_PATTERN = new RegExp(
  `^waylark/${PROTOCOL_VERSION} ([A-Za-z0-9-]{1,64}) ([0-9a-f]{8}) (\\d{1,4}) (\\d{1,4})\\n`,
);

const ADLER_MODULUS = 65_521;

/** One part of a message's JSON. */
export interface Chunk {
  messageId: string;
  /** Adler-32 of the whole JSON in UTF-8, as 8 hexadecimal digits. */
  checksum: string;
  chunkIndex: number;
  chunkCount: number;
  payload: string;
}

/** Splits between code points, so each payload is valid text by itself. */
export function splitIntoChunks(messageId: string, json: string): Chunk[] {
  const bytes = utf8fromString(json);
  const payloads: string[] = [];
  let startOffset = 0;
  while (startOffset < bytes.length) {
    let endOffset = startOffset + MAX_PAYLOAD_BYTE_COUNT;
    while (endOffset < bytes.length && isContinuationByte(bytes[endOffset])) {
      endOffset -= 1;
    }
    payloads.push(utf8toString(bytes.subarray(startOffset, endOffset)));
    startOffset = endOffset;
  }

  const checksum = computeChecksum(bytes);
  return payloads.map((payload, chunkIndex) => ({
    messageId,
    checksum,
    chunkIndex,
    chunkCount: payloads.length,
    payload,
  }));
}

/** `chunks` holds each chunk of one transfer once, in any order. */
export function joinChunks(chunks: readonly Chunk[]): string {
  const json = [...chunks]
    .sort((first, second) => first.chunkIndex - second.chunkIndex)
    .map(chunk => chunk.payload)
    .join('');
  const checksum = computeChecksum(utf8fromString(json));
  if (checksum !== chunks[0].checksum) {
    throw new MalformedMessageError(
      `checksum ${checksum} differs from the header's ${chunks[0].checksum}`,
    );
  }
  return json;
}

/** Chunks with the same transfer id can be joined, even when they come from different retries. */
export function getTransferId(chunk: Chunk): string {
  return `${chunk.messageId}-${chunk.checksum}-${chunk.chunkCount}`;
}

export function getChunkId(chunk: Chunk): string {
  return `${getTransferId(chunk)}-${chunk.chunkIndex}`;
}

export function formatChunk(chunk: Chunk): string {
  const { messageId, checksum, chunkIndex, chunkCount, payload } = chunk;
  return `waylark/${PROTOCOL_VERSION} ${messageId} ${checksum} ${chunkIndex} ${chunkCount}\n${payload}`;
}

/** Throws `NewerProtocolError` or `MalformedMessageError`. */
export function parseChunk(text: string): Chunk {
  const version = Number(VERSION_PATTERN.exec(text)?.[1]);
  if (version > PROTOCOL_VERSION) {
    throw new NewerProtocolError(
      `version ${version} is newer than the supported version ${PROTOCOL_VERSION}`,
    );
  }
  const match = HEADER_PATTERN.exec(text);
  if (match === null) {
    throw new MalformedMessageError('text does not start with a chunk header');
  }
  const [header, messageId, checksum, indexText, countText] = match;
  const chunkIndex = Number(indexText);
  const chunkCount = Number(countText);
  if (chunkIndex >= chunkCount) {
    throw new MalformedMessageError(
      `chunkIndex ${chunkIndex} must be less than chunkCount ${chunkCount}`,
    );
  }
  const payload = text.slice(header.length);
  return { messageId, checksum, chunkIndex, chunkCount, payload };
}

function isContinuationByte(byte: number): boolean {
  return byte >= 0x80 && byte <= 0xbf;
}

function computeChecksum(bytes: Uint8Array): string {
  let lowSum = 1;
  let highSum = 0;
  for (let offset = 0; offset < bytes.length; offset += 1) {
    lowSum = (lowSum + bytes[offset]) % ADLER_MODULUS;
    highSum = (highSum + lowSum) % ADLER_MODULUS;
  }
  return (highSum * 0x10000 + lowSum).toString(16).padStart(8, '0');
}
