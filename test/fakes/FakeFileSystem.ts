import type { FileSystem } from '../../src/services/FileSystem';

/** Holds files in memory. */
export class FakeFileSystem implements FileSystem {
  /** While set, every write fails. */
  writeError: Error | null = null;
  private readonly partsByUri = new Map<string, Uint8Array[]>();

  async writeCacheFile(fileName: string, text: string) {
    const uri = `file:///cache/${encodeURIComponent(fileName)}`;
    this.partsByUri.set(uri, []);
    await this.appendText(uri, text);
    return uri;
  }

  async appendText(uri: string, text: string) {
    const parts = await this.findParts(uri);
    if (this.writeError) {
      throw this.writeError;
    }
    parts.push(new TextEncoder().encode(text));
  }

  async getByteCount(uri: string) {
    return (await this.readAllBytes(uri)).length;
  }

  async readBytes(uri: string, byteOffset: number, byteCount: number) {
    return (await this.readAllBytes(uri)).slice(
      byteOffset,
      byteOffset + byteCount,
    );
  }

  async deleteFile(uri: string) {
    await this.findParts(uri);
    this.partsByUri.delete(uri);
  }

  /** Adds a file as if another app had written it, and returns its URI. */
  addExternalFile(fileName: string, content: string | Uint8Array) {
    const uri = `file:///external/${encodeURIComponent(fileName)}`;
    this.partsByUri.set(uri, [
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    ]);
    return uri;
  }

  listUris() {
    return [...this.partsByUri.keys()];
  }

  async readText(uri: string) {
    return new TextDecoder().decode(await this.readAllBytes(uri));
  }

  async readAllBytes(uri: string) {
    const parts = await this.findParts(uri);
    if (parts.length === 1) {
      return parts[0];
    }
    const bytes = new Uint8Array(
      parts.reduce((byteCount, part) => byteCount + part.length, 0),
    );
    let byteOffset = 0;
    for (const part of parts) {
      bytes.set(part, byteOffset);
      byteOffset += part.length;
    }
    this.partsByUri.set(uri, [bytes]);
    return bytes;
  }

  private findParts(uri: string) {
    const parts = this.partsByUri.get(uri);
    return parts
      ? Promise.resolve(parts)
      : Promise.reject(new Error(`ENOENT: ${uri}`));
  }
}
