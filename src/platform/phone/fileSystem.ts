import {
  appendFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../../services/FileSystem';
import NativeContentResolverAndroid from '../specs/NativeContentResolverAndroid';
import { convertPathToUri, convertUriToPath, isContentUri } from './fileUris';
import { prepareCachePath } from './prepareCachePath';

export const fileSystem: FileSystem = {
  async writeCacheFile(fileName, text) {
    const path = await prepareCachePath(fileName);
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },

  appendText: (uri, text) => appendFile(convertUriToPath(uri), text, 'utf8'),

  async getByteCount(uri) {
    const byteCount = isContentUri(uri)
      ? await NativeContentResolverAndroid?.getByteCount(uri)
      : (await stat(convertUriToPath(uri))).size;
    if (typeof byteCount !== 'number') {
      throw new Error('The content provider reports no size for the document');
    }
    return byteCount;
  },

  async readBytes(uri, byteOffset, byteCount) {
    // On Android, a read that starts at the end of the file rejects.
    if (byteOffset >= (await fileSystem.getByteCount(uri))) {
      return new Uint8Array();
    }
    const source = isContentUri(uri) ? uri : convertUriToPath(uri);
    return fromBase64(await read(source, byteCount, byteOffset, 'base64'));
  },

  deleteFile: uri => unlink(convertUriToPath(uri)),
};
