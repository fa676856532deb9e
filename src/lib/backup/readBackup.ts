import { BackupDecoder } from '../../domain/backup/BackupDecoder';
import { BackupError } from '../../domain/backup/BackupError';
import type {
  BackupHeader,
  BackupRecord,
  RecordCounts,
} from '../../domain/backup/backupFormat';
import type { FileSystem } from '../../services/FileSystem';
import { readTextChunks, TextFileError } from '../files/readTextChunks';
import type { TaskControls } from '../tasks/taskControls';

export interface BackupSummary extends RecordCounts {
  createdAt: string;
}

interface ReadBackupOptions extends TaskControls {
  onRecord: (record: BackupRecord) => void | Promise<void>;
}

/** Rejects with `BackupError` for an invalid file, possibly after some calls of `onRecord`. */
export async function readBackup(
  fileSystem: FileSystem,
  uri: string,
  { onRecord, ...controls }: ReadBackupOptions,
): Promise<BackupHeader> {
  const decoder = new BackupDecoder();
  let hasDecodedText = false;

  async function handleText(text: string): Promise<void> {
    hasDecodedText = true;
    for (const record of decoder.decodeText(text)) {
      await onRecord(record);
    }
  }

  try {
    await readTextChunks(fileSystem, uri, {
      ...controls,
      maxByteCount: Infinity,
      onText: handleText,
    });
  } catch (error) {
    if (error instanceof TextFileError) {
      throw new BackupError(
        hasDecodedText ? 'damaged' : 'notBackup',
        error.message,
      );
    }
    throw error;
  }
  return decoder.finishDecoding();
}

/** Validates the whole file without storing anything. */
export async function inspectBackup(
  fileSystem: FileSystem,
  uri: string,
  controls: TaskControls = {},
): Promise<BackupSummary> {
  const countsByType = { route: 0, routeCopy: 0, session: 0 };
  const { createdAt } = await readBackup(fileSystem, uri, {
    ...controls,
    onRecord: record => {
      countsByType[record.type] += 1;
    },
  });
  return {
    createdAt,
    routeCount: countsByType.route,
    sessionCount: countsByType.session,
  };
}
