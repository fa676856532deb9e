const FILE_URI_PREFIX = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_URI_PREFIX);
}

/** A `content:` URI names a document that another Android app provides. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts a `file:` URI but does not decode it, so it is given paths. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}
