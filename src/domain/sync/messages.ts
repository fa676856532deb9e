import type { Route } from '../routes/types';
import type { ProgressProfile, RecordedSession } from '../sessions/types';
import type { DistanceUnit } from '../units/distance';

export type PhoneMessageBody =
  | {
      type: 'route.upsert';
      route: Route;
      bestProgressProfile: ProgressProfile | null;
    }
  | { type: 'route.delete'; id: string }
  /** The watch removes every route that is not in `routeIds`. */
  | { type: 'route.manifest'; routeIds: string[] }
  | {
      type: 'settings.update';
      unit: DistanceUnit;
      diagnosticsEnabled: boolean;
    };

export type WatchMessageBody =
  | ({ type: 'session.transfer' } & RecordedSession)
  | { type: 'watch.hello'; installationId: string };

export type MessageBody = PhoneMessageBody | WatchMessageBody;

export interface MessageEnvelope {
  messageId: string;
  /** Strictly increases from one message of an installation to the next. */
  queuedAt: string;
}

/** A message that stays in its sender's outbox until it is acknowledged. */
export type QueuedMessage<Body extends MessageBody = MessageBody> =
  MessageEnvelope & Body;

export interface AckMessage {
  type: 'ack';
  /** The `messageId` of the acknowledged message. */
  id: string;
  /** The later `queuedAt` that overruled the message, or null when it took full effect. */
  supersededAt: string | null;
}

/** Everything that the link carries, in either direction. */
export type WatchMessage = QueuedMessage | AckMessage;

export function isFromWatch(
  message: QueuedMessage,
): message is QueuedMessage<WatchMessageBody> {
  return message.type === 'session.transfer' || message.type === 'watch.hello';
}

export function isFromPhone(
  message: QueuedMessage,
): message is QueuedMessage<PhoneMessageBody> {
  return !isFromWatch(message);
}
