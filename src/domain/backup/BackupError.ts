export type BackupErrorReason = 'notBackup' | 'newerVersion' | 'damaged';

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}
