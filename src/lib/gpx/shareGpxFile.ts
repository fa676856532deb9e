import { GPX_MIME_TYPE } from '../../domain/gpx/gpxElements';
import type { ShareOutcome } from '../../services/ShareSheet';
import { shareTextFile } from '../files/shareTextFile';
import type { PhoneRuntime } from '../phoneRuntime';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';

export function shareGpxFile(
  runtime: PhoneRuntime,
  fileName: string,
  chunks: Iterable<string>,
): Promise<ShareOutcome> {
  return shareTextFile(runtime, {
    fileName,
    mimeType: GPX_MIME_TYPE,
    writeContent: async appendText => {
      for (const chunk of chunks) {
        await appendText(chunk);
        await yieldToEventLoop();
      }
    },
  });
}
