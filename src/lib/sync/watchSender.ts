import { readWatchInstallationId } from '../../database/sync/installationRepository';
import {
  findRecordedSession,
  markSessionTransferred,
} from '../../database/watch/watchSessionRepository';
import type { WatchMessageBody } from '../../domain/sync/messages';
import type { MessageSender, SyncServices } from './types';

export function createWatchSender({
  database,
}: SyncServices): MessageSender<WatchMessageBody> {
  return {
    async readBody({ type, subjectId }) {
      if (type === 'watch.hello') {
        const installationId = await readWatchInstallationId(database);
        return installationId === null ? null : { type, installationId };
      }
      const recordedSession = await findRecordedSession(database, subjectId);
      return recordedSession && { type, ...recordedSession };
    },

    async handleAck(transaction, { type, subjectId }) {
      if (type === 'session.transfer') {
        await markSessionTransferred(transaction, subjectId);
      }
    },
  };
}
