import {
  createChunkTexts,
  createSessionTransfer,
} from '../../../test/factories/messages';
import { createFakeTransportPair } from '../../../test/fakes/FakeLinkTransport';
import { waitForSync } from '../../../test/waitForSync';
import { createWatchLink } from './createWatchLink';

const message = createSessionTransfer(6000);
const chunkTexts = createChunkTexts(message);

function createLink(inboxTexts: string[] = []) {
  const { channel, phoneTransport: transport } = createFakeTransportPair();
  inboxTexts.forEach(text => transport.receiveChunk(text));
  const handler = jest.fn().mockResolvedValue(undefined);
  return { channel, transport, handler, link: createWatchLink(transport) };
}

it('takes its initial status from the transport', async () => {
  const { link } = createLink();

  await waitForSync();

  expect(link).toMatchObject({ status: 'connected', reachable: true });
});

it('prefers a status event to the result of an earlier query', async () => {
  const { link, channel } = createLink();

  channel.setStatus('notPaired');
  await waitForSync();

  expect(link).toMatchObject({ status: 'notPaired', reachable: false });
});

it('delivers one message from repeated and reordered chunks', async () => {
  const { link, handler } = createLink(
    [...chunkTexts, ...chunkTexts].reverse(),
  );

  link.onMessage(handler);
  await waitForSync();

  expect(handler.mock.calls).toEqual([[message]]);
});

it('completes a transfer that began before a restart', async () => {
  const { link, transport, handler } = createLink(chunkTexts.slice(1));
  const unsubscribe = link.onMessage(handler);
  await waitForSync();
  unsubscribe();

  createWatchLink(transport).onMessage(handler);
  transport.receiveChunk(chunkTexts[0]);
  await waitForSync();

  expect(handler.mock.calls).toEqual([[message]]);
});

it('keeps the inbox entries while the handler is pending', async () => {
  const { link, transport } = createLink(chunkTexts);

  link.onMessage(() => new Promise(() => undefined));
  await waitForSync();

  expect(transport.inbox).toHaveLength(chunkTexts.length);
});

it('keeps only the message that the handler rejected', async () => {
  const laterTexts = createChunkTexts(createSessionTransfer());
  const { link, transport, handler } = createLink([
    ...chunkTexts,
    ...laterTexts,
  ]);
  handler.mockRejectedValueOnce(new Error('database or disk is full'));

  link.onMessage(handler);
  await waitForSync();

  expect(transport.inbox.map(entry => entry.text)).toEqual(chunkTexts);
});

it('reads the inbox again after a failed read', async () => {
  const { link, transport, handler } = createLink(chunkTexts);
  jest.spyOn(transport, 'readInbox').mockRejectedValueOnce(new Error('EACCES'));
  link.onMessage(handler);
  await waitForSync();

  transport.receiveChunk(chunkTexts[0]);
  await waitForSync();

  expect(handler).toHaveBeenCalledTimes(1);
});
