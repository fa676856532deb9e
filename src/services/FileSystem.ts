/** Files are addressed by URI. */
export interface FileSystem {
  /** Creates or replaces `fileName` in the cache directory, as UTF-8, and returns its URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  appendText(uri: string, text: string): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(
    uri: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
}
