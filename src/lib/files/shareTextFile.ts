import type { ShareOutcome } from '../../services/ShareSheet';
import type { PhoneRuntime } from '../phoneRuntime';

export type AppendText = (text: string) => Promise<void>;

interface TextFile {
  fileName: string;
  mimeType: string;
  writeContent: (appendText: AppendText) => Promise<void>;
}

/**
 * Writes a file and opens the share sheet on it. A partial file is deleted. A complete one stays
 * in the cache directory, since the receiving app may read it much later.
 */
export async function shareTextFile(
  { fileSystem, shareSheet }: PhoneRuntime,
  { fileName, mimeType, writeContent }: TextFile,
): Promise<ShareOutcome> {
  const uri = await fileSystem.writeCacheFile(fileName, '');
  try {
    await writeContent(text => fileSystem.appendText(uri, text));
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
  return shareSheet.shareFile({ uri, mimeType });
}
