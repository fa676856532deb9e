import { formatChunk, splitIntoChunks } from '../../src/domain/sync/chunks';
import { encodeMessage } from '../../src/domain/sync/messageCodec';
import type {
  MessageBody,
  QueuedMessage,
} from '../../src/domain/sync/messages';
import { createSequentialId } from './ids';
import { createRoute, createWaypoint } from './routes';
import { createSession, createTrack } from './sessions';

export function createMessage<Body extends MessageBody>(body: Body) {
  return {
    messageId: createSequentialId(),
    queuedAt: '2027-01-09T07:00:00.000Z',
    ...body,
  };
}

/** 2,000 points fill about one chunk. */
export function createSessionTransfer(pointCount = 3, route = createRoute()) {
  const session = createSession(route);
  const track = createTrack(session, pointCount);
  return createMessage({ type: 'session.transfer', session, track, route });
}

/** A route whose JSON needs two chunks. */
export function createLargeRoute() {
  return createRoute({
    points: Array.from({ length: 250 }, (_, index) =>
      createWaypoint({ lng: index / 1000 }),
    ),
  });
}

export function createChunkTexts(message: QueuedMessage) {
  return splitIntoChunks(message.messageId, encodeMessage(message)).map(
    formatChunk,
  );
}
