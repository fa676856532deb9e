export interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
}
