import { removeSession } from '../../database/phone/sessionRepository';
import { recordSessionDeletion } from '../../database/sync/deletedSessionRepository';
import type { Session } from '../../domain/sessions/types';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueBestTimeUpdate } from '../sync/phoneQueue';

export function deleteSession(
  runtime: PhoneRuntime,
  session: Session,
): Promise<void> {
  return runtime.database.runTransaction(async transaction => {
    await queueBestTimeUpdate(transaction, runtime, session);
    await removeSession(transaction, session);
    await recordSessionDeletion(transaction, session.id);
  });
}
