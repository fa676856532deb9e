import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** react-native-share's Android file provider covers no other private directory than the cache. */
const DOCUMENT_CACHE_DIRECTORY = `${CachesDirectoryPath}/documents`;

/** The app that receives an export can read it after the share sheet has closed. */
const RETENTION_MS = 60 * 60 * 1000;

/** Returns the path for a new export or import copy, and deletes the expired ones. */
export async function prepareCachePath(fileName: string): Promise<string> {
  await mkdir(DOCUMENT_CACHE_DIRECTORY);
  const expiryEpochMs = Date.now() - RETENTION_MS;
  const expiredFiles = (await readDir(DOCUMENT_CACHE_DIRECTORY)).filter(
    ({ mtime }) => (mtime?.getTime() ?? 0) < expiryEpochMs,
  );
  // The system or a concurrent call can delete the same file first.
  await Promise.allSettled(expiredFiles.map(({ path }) => unlink(path)));
  return `${DOCUMENT_CACHE_DIRECTORY}/${fileName}`;
}
