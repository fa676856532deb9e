import { removeSession } from '../../database/phone/sessionRepository';
import type { Session } from '../../domain/sessions/types';
import type { PhoneRuntime } from '../phoneRuntime';

export function deleteSession(
  { database }: PhoneRuntime,
  session: Session,
): Promise<void> {
  return database.runTransaction(transaction =>
    removeSession(transaction, session),
  );
}
