import { z } from 'zod';
import {
  progressProfileSchema,
  sessionSchema,
} from '../sessions/sessionSchema';
import { decodeTrack, encodeTrack } from '../sessions/trackColumns';
import { trackColumnsSchema } from '../sessions/trackColumnsSchema';
import { DISTANCE_UNITS } from '../units/distance';
import { idSchema, timestampSchema } from '../validation/fieldSchemas';
import { MalformedMessageError } from './linkErrors';
import type { WatchMessage } from './messages';
import { encodeRoute, wireRouteSchema } from './wireRoute';

const envelopeSchema = z.object({
  messageId: idSchema,
  queuedAt: timestampSchema,
});

const sessionTransferSchema = envelopeSchema
  .extend({
    type: z.literal('session.transfer'),
    session: sessionSchema,
    route: wireRouteSchema,
    track: trackColumnsSchema,
  })
  .refine(
    ({ session, route }) =>
      session.routeId === route.id && session.routeVersion === route.updatedAt,
    'route must be the version that session followed',
  );

const wireMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({
    type: z.literal('route.upsert'),
    route: wireRouteSchema,
    bestProgressProfile: progressProfileSchema.nullable(),
  }),
  envelopeSchema.extend({ type: z.literal('route.delete'), id: idSchema }),
  envelopeSchema.extend({
    type: z.literal('route.manifest'),
    routeIds: z.array(idSchema),
  }),
  envelopeSchema.extend({
    type: z.literal('settings.update'),
    unit: z.enum(DISTANCE_UNITS),
    diagnosticsEnabled: z.boolean(),
  }),
  sessionTransferSchema,
  envelopeSchema.extend({
    type: z.literal('watch.hello'),
    installationId: idSchema,
  }),
  z.object({
    type: z.literal('ack'),
    id: idSchema,
    supersededAt: timestampSchema.nullable(),
  }),
]);

export function encodeMessage(message: WatchMessage): string {
  switch (message.type) {
    case 'route.upsert':
      return JSON.stringify({ ...message, route: encodeRoute(message.route) });
    case 'session.transfer':
      return JSON.stringify({
        ...message,
        route: encodeRoute(message.route),
        track: encodeTrack(message.track),
      });
    default:
      return JSON.stringify(message);
  }
}

/** Throws `MalformedMessageError` unless `json` is a valid message. */
export function decodeMessage(json: string): WatchMessage {
  try {
    const message = wireMessageSchema.parse(JSON.parse(json));
    return message.type === 'session.transfer'
      ? { ...message, track: decodeTrack(message.track, message.session.id) }
      : message;
  } catch (error) {
    throw new MalformedMessageError(`json is not a message: ${String(error)}`);
  }
}
