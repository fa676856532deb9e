import { GPX_MIME_TYPE } from '../../domain/gpx/gpxElements';
import type { ShareOutcome } from '../../services/ShareSheet';
import type { PhoneRuntime } from '../phoneRuntime';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';

/** The file stays in the cache directory, since the receiving app may read it much later. */
export async function shareGpxFile(
  { fileSystem, shareSheet }: PhoneRuntime,
  fileName: string,
  chunks: Iterable<string>,
): Promise<ShareOutcome> {
  const uri = await fileSystem.writeCacheFile(fileName, '');
  for (const chunk of chunks) {
    await fileSystem.appendText(uri, chunk);
    await yieldToEventLoop();
  }
  return shareSheet.shareFile({ uri, mimeType: GPX_MIME_TYPE });
}
