export interface SharedFile {
  uri: string;
  mimeType: string;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}
