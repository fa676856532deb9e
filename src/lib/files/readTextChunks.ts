import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { FileSystem } from '../../services/FileSystem';
import { throwIfAborted, type TaskControls } from '../tasks/taskControls';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';

const CHUNK_BYTE_COUNT = 128 * 1024;

export type TextFileErrorReason = 'tooLarge' | 'notUtf8' | 'truncated';

export class TextFileError extends Error {
  override readonly name = 'TextFileError';

  constructor(
    readonly reason: TextFileErrorReason,
    message: string,
  ) {
    super(message);
  }
}

interface ReadOptions extends TaskControls {
  /** A larger file is refused before any of it is read. */
  maxByteCount: number;
  /** The next chunk is read once the returned promise, if any, resolves. */
  onText: (text: string) => void | Promise<void>;
}

/** Reads a UTF-8 file, without its BOM, and lets the UI run between chunks. */
export async function readTextChunks(
  fileSystem: FileSystem,
  uri: string,
  { maxByteCount, onText, onProgress, signal }: ReadOptions,
): Promise<void> {
  const byteCount = await fileSystem.getByteCount(uri);
  if (byteCount > maxByteCount) {
    throw new TextFileError(
      'tooLarge',
      `the file is too large: ${byteCount} bytes, over the limit of ${maxByteCount}`,
    );
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    const bytes = await fileSystem.readBytes(uri, offset, CHUNK_BYTE_COUNT);
    throwIfAborted(signal);
    await onText(decodeChunk(decoder, bytes));
    onProgress?.((offset + bytes.length) / byteCount);
  }
  assertCompleteCharacter(decoder);
}

type Decoder = InstanceType<typeof TextDecoder>;

function decodeChunk(decoder: Decoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new TextFileError(
      'notUtf8',
      'the file is not UTF-8: it is binary, or has an unsupported encoding such as UTF-16 or ISO-8859-1',
    );
  }
}

function assertCompleteCharacter(decoder: Decoder): void {
  try {
    decoder.decode();
  } catch {
    throw new TextFileError(
      'truncated',
      'the file is truncated inside a UTF-8 sequence',
    );
  }
}
