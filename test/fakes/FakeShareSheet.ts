import type {
  SharedFile,
  ShareOutcome,
  ShareSheet,
} from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  result: ShareOutcome = 'shared';

  shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
    return Promise.resolve(this.result);
  }
}
