import CRC32 from 'crc-32';
import type { z } from 'zod';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupLineSchema,
  backupVersionSchema,
  type BackupHeader,
  type BackupRecord,
} from './backupFormat';

const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

/** Validates a backup's text as it arrives. Each method throws `BackupError` for an invalid file. */
export class BackupDecoder {
  private pendingText = '';
  private lineNumber = 0;
  private checksum = 0;
  private header: BackupHeader | null = null;
  private routeId: string | null = null;
  private routeVersion: string | null = null;
  private hasEnded = false;

  /** Returns the records that `text` completes. */
  decodeText(text: string): BackupRecord[] {
    const lines = text.split('\n');
    lines[0] = this.pendingText + lines[0];
    this.pendingText = lines.pop() ?? '';
    const records = lines.flatMap(line => this.decodeLine(line.trim()));
    // Another kind of file may have no line break, and must not be buffered whole.
    if (this.header === null && !SIGNATURE.startsWith(this.pendingText)) {
      assertSignature(this.pendingText);
    }
    return records;
  }

  /** Call it after the last text. The records are intact only if it returns. */
  finishDecoding(): BackupHeader {
    if (this.header === null) {
      throw this.createDamageError('the header is incomplete');
    }
    this.decodeLine(this.pendingText.trim());
    if (!this.hasEnded) {
      throw this.createDamageError('the end record is missing');
    }
    return this.header;
  }

  private decodeLine(line: string): BackupRecord[] {
    this.lineNumber += 1;
    if (line === '') {
      return [];
    }
    if (this.hasEnded) {
      throw this.createDamageError('text follows the end record');
    }
    const previousChecksum = this.checksum;
    this.checksum = CRC32.str(line, previousChecksum);
    if (this.header === null) {
      this.header = this.parseHeader(line);
      return [];
    }

    const record = this.parseLine(line, backupLineSchema);
    if (record.type !== 'end') {
      this.checkRecordOrder(record);
      return [record];
    }
    if (record.checksum !== previousChecksum) {
      throw this.createDamageError(
        `checksum ${record.checksum} must be ${previousChecksum}`,
      );
    }
    this.hasEnded = true;
    return [];
  }

  private parseHeader(line: string): BackupHeader {
    assertSignature(line);
    const { version } = this.parseLine(line, backupVersionSchema);
    if (version > BACKUP_VERSION) {
      throw new BackupError(
        'newerVersion',
        `version ${version} is newer than the supported version ${BACKUP_VERSION}`,
      );
    }
    return this.parseLine(line, backupHeaderSchema);
  }

  private parseLine<Value>(line: string, schema: z.ZodType<Value>): Value {
    try {
      return schema.parse(JSON.parse(line));
    } catch {
      throw this.createDamageError('the line is not a valid record');
    }
  }

  /** A route copy follows its route, and a session follows its route copy. */
  private checkRecordOrder(record: BackupRecord): void {
    if (record.type === 'route') {
      this.routeId = record.route.id;
      this.routeVersion = null;
    } else if (record.type === 'routeCopy') {
      if (record.route.id !== this.routeId) {
        throw this.createDamageError('the routeCopy has no preceding route');
      }
      this.routeVersion = record.route.updatedAt;
    } else if (
      record.session.routeId !== this.routeId ||
      record.session.routeVersion !== this.routeVersion
    ) {
      throw this.createDamageError('the session has no preceding routeCopy');
    }
  }

  private createDamageError(cause: string): BackupError {
    return new BackupError('damaged', `line ${this.lineNumber}: ${cause}`);
  }
}

function assertSignature(firstLine: string): void {
  if (!firstLine.startsWith(SIGNATURE)) {
    throw new BackupError('notBackup', `the file must start with ${SIGNATURE}`);
  }
}
