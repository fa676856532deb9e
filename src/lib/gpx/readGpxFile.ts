import { GpxReader } from '../../domain/gpx/GpxReader';
import type { GpxDocument } from '../../domain/gpx/types';
import type { FileSystem } from '../../services/FileSystem';
import { readTextChunks } from '../files/readTextChunks';
import type { TaskControls } from '../tasks/taskControls';

export const MAX_GPX_MEGABYTE_COUNT = 50;
/** The unit of the file managers on Android and iOS. */
const BYTES_PER_MEGABYTE = 1_000_000;

/** Rejects with `GpxError` or `TextFileError` for a file that is refused. */
export async function readGpxFile(
  fileSystem: FileSystem,
  uri: string,
  controls: TaskControls = {},
): Promise<GpxDocument> {
  const reader = new GpxReader();
  await readTextChunks(fileSystem, uri, {
    ...controls,
    maxByteCount: MAX_GPX_MEGABYTE_COUNT * BYTES_PER_MEGABYTE,
    onText: text => reader.readChunk(text),
  });
  return reader.finishDocument();
}
