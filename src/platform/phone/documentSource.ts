import { copyFile, moveFile, touch, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type {
  DocumentSource,
  ExternalDocument,
} from '../../services/DocumentSource';
import NativeContentResolverAndroid from '../specs/NativeContentResolverAndroid';
import {
  convertPathToUri,
  convertUriToPath,
  isContentUri,
  isFileUri,
} from './fileUris';
import { prepareCachePath } from './prepareCachePath';

/** A larger document, such as a video picked by mistake, is not copied, so it is refused at once. */
const MAX_COPY_BYTE_COUNT = 100_000_000;

export const documentSource: DocumentSource = {
  async pickDocument() {
    try {
      // Providers disagree on the media type of GPX, so the picker offers every file.
      const [{ uri, name }] = await pick({ mode: 'import' });
      return { uri: await storeInCache(uri), fileName: name ?? '' };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },

  onDocumentOpen(listener) {
    let isSubscribed = true;
    async function handleUri(uri: string | null): Promise<void> {
      if (!isSubscribed || uri === null || !isDocumentUri(uri)) {
        return;
      }
      const document = await receiveDocument(uri);
      if (isSubscribed) {
        listener(document);
      }
    }
    void Linking.getInitialURL().then(handleUri);
    const subscription = Linking.addEventListener(
      'url',
      ({ url }) => void handleUri(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};

/** Includes the second call of a double tap, which the library rejects with `IN_PROGRESS`. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

/** On Android, a `file:` URI from another app could name one of Waylark's private files. */
function isDocumentUri(uri: string): boolean {
  return Platform.OS === 'ios' ? isFileUri(uri) : isContentUri(uri);
}

/**
 * `onDocumentOpen` has no error channel. A document that cannot be stored keeps `sourceUri`,
 * so that the screen that reads it shows the failure.
 */
async function receiveDocument(sourceUri: string): Promise<ExternalDocument> {
  return {
    fileName: await readFileName(sourceUri).catch(() => ''),
    uri: await storeInCache(sourceUri).catch(() => sourceUri),
  };
}

async function readFileName(uri: string): Promise<string> {
  return isFileUri(uri)
    ? decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1))
    : ((await NativeContentResolverAndroid?.getDisplayName(uri)) ?? '');
}

/**
 * Android passes a `content:` stream, which may be slow to read in ranges and whose permission
 * expires. iOS passes a copy inside the app's container, which nothing else would delete.
 */
async function storeInCache(sourceUri: string): Promise<string> {
  if (await exceedsCopyLimit(sourceUri)) {
    return sourceUri;
  }
  const path = await prepareCachePath(createUuid());
  try {
    await (isFileUri(sourceUri)
      ? moveFile(convertUriToPath(sourceUri), path)
      : copyFile(sourceUri, path));
    // A moved file keeps its modification time, by which `prepareCachePath` expires files.
    await touch(path, new Date());
  } catch (error) {
    // `unlink` rejects when the failure left no partial copy.
    await unlink(path).catch(() => undefined);
    throw error;
  }
  return convertPathToUri(path);
}

async function exceedsCopyLimit(uri: string): Promise<boolean> {
  // A provider that rejects queries can still supply the stream.
  const byteCount = await NativeContentResolverAndroid?.getByteCount(uri).catch(
    () => null,
  );
  return (byteCount ?? 0) > MAX_COPY_BYTE_COUNT;
}
