import { removeRoute } from '../../database/phone/routeRepository';
import type { PhoneRuntime } from '../phoneRuntime';

export function deleteRoute(
  { database }: PhoneRuntime,
  routeId: string,
): Promise<void> {
  return database.runTransaction(transaction =>
    removeRoute(transaction, routeId),
  );
}
