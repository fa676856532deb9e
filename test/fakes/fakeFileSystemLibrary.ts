import { mkdtempSync, promises as fs } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The used part of @dr.pogodin/react-native-fs, on a temporary directory.

export const CachesDirectoryPath = mkdtempSync(
  join(tmpdir(), 'waylark-cache-'),
);

export const { appendFile, stat, unlink, writeFile, rename: moveFile } = fs;

export function mkdir(path: string) {
  return fs.mkdir(path, { recursive: true });
}

export function touch(path: string, mtime: Date) {
  return fs.utimes(path, mtime, mtime);
}

export async function readDir(directory: string) {
  const paths = (await fs.readdir(directory)).map(name =>
    join(directory, name),
  );
  return Promise.all(
    paths.map(async path => ({ path, mtime: (await stat(path)).mtime })),
  );
}

/** `content://provider/<path>` stands for the file at `<path>`. */
function resolvePath(pathOrUri: string) {
  return pathOrUri.replace('content://provider', '');
}

export function copyFile(source: string, targetPath: string) {
  return fs.copyFile(resolvePath(source), targetPath);
}

/** Like the Android module, it rejects a read that starts at the end of the file. */
export async function read(
  source: string,
  byteCount: number,
  byteOffset: number,
  encoding: 'base64',
) {
  const bytes = await fs.readFile(resolvePath(source));
  if (byteOffset >= bytes.length) {
    throw new RangeError(`byteOffset ${byteOffset} is past the last byte`);
  }
  return bytes.toString(encoding, byteOffset, byteOffset + byteCount);
}
