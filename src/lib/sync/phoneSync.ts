import { MessageExchange } from './MessageExchange';
import { createPhoneReceiver } from './phoneReceiver';
import { createPhoneSender } from './phoneSender';
import type { RunningSync, SyncServices } from './types';

export function startPhoneSync(services: SyncServices): RunningSync {
  return new MessageExchange(
    services,
    createPhoneSender(services),
    createPhoneReceiver(services),
  );
}
