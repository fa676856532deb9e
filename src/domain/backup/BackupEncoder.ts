import CRC32 from 'crc-32';
import type { Settings } from '../settings/types';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupRecord,
} from './backupFormat';

/** Produces a backup's text in order: the header, each record, the end. */
export class BackupEncoder {
  private checksum = 0;

  encodeHeader(createdAt: string, settings: Settings): string {
    return this.encodeLine({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt,
      settings,
    });
  }

  encodeRecord(record: BackupRecord): string {
    return this.encodeLine(record);
  }

  /** Has no line break, so that a file that lacks even its last byte is invalid. */
  encodeEnd(): string {
    return JSON.stringify({ type: 'end', checksum: this.checksum });
  }

  private encodeLine(value: BackupHeader | BackupRecord): string {
    const line = JSON.stringify(value);
    this.checksum = CRC32.str(line, this.checksum);
    return `${line}\n`;
  }
}
