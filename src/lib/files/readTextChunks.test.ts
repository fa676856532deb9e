import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import type { TaskControls } from '../tasks/taskControls';
import { readTextChunks } from './readTextChunks';

const MAX_BYTE_COUNT = 1_000_000;
/** The odd byte at the start puts each chunk boundary inside an emoji. */
const LONG_TEXT = `a${'💧'.repeat(100_000)}`;

function startReading(
  content: string | Uint8Array,
  controls: TaskControls = {},
) {
  const fileSystem = new FakeFileSystem();
  const readBytes = jest.spyOn(fileSystem, 'readBytes');
  const chunks: string[] = [];
  const completion = readTextChunks(
    fileSystem,
    fileSystem.addExternalFile('file', content),
    {
      ...controls,
      maxByteCount: MAX_BYTE_COUNT,
      onText: text => void chunks.push(text),
    },
  );
  return { completion, chunks, readBytes };
}

it('decodes characters that span two chunks', async () => {
  const { completion, chunks } = startReading(LONG_TEXT);

  await completion;

  expect(chunks.join('')).toBe(LONG_TEXT);
});

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await startReading('a'.repeat(512 * 1024), { onProgress }).completion;

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
});

it('stops when a task between two chunks aborts the signal', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const { completion, chunks } = startReading(LONG_TEXT, {
    signal: controller.signal,
  });

  await expect(completion).rejects.toThrow('aborted');
  expect(chunks).toHaveLength(1);
});

it('refuses a file over maxByteCount without reading it', async () => {
  const { completion, readBytes } = startReading(
    new Uint8Array(MAX_BYTE_COUNT + 1),
  );

  await expect(completion).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['ISO-8859-1', Buffer.from('Straße 1', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFStreet', 'utf16le')],
])('refuses %s and names it', async (encodingName, bytes) => {
  await expect(startReading(bytes).completion).rejects.toThrow(encodingName);
});
