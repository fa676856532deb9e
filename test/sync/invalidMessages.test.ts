import { formatChunk, splitIntoChunks } from '../../src/domain/sync/chunks';
import {
  createChunkTexts,
  createMessage,
  createSessionTransfer,
} from '../factories/messages';
import { createRoute } from '../factories/routes';
import { waitForSync } from '../waitForSync';
import { listIds } from './SyncModel';
import { TestDevicePair } from './TestDevicePair';

const transfer = createSessionTransfer();
const [validChunk] = createChunkTexts(transfer);
const newerChunk = validChunk.replace('waylark/1', 'waylark/2');

describe.each([
  ['text without a header', 'hello'],
  ['a payload that is not JSON', formatChunk(splitIntoChunks('a', '{')[0])],
  ['a payload that fails its checksum', validChunk.replace('River', 'Rover')],
  [
    'a message that fails the schema',
    createChunkTexts({ ...transfer, route: createRoute() })[0],
  ],
  [
    'a message meant for a watch',
    createChunkTexts(createMessage({ type: 'route.delete', id: 'a' }))[0],
  ],
  ['a newer protocol version', newerChunk],
])('%s', (_description, text) => {
  it('is not applied or acked', async () => {
    const { phone } = await TestDevicePair.start();
    const send = jest.spyOn(phone.watchLink, 'send');

    phone.transport.receiveChunk(text);
    await waitForSync();

    expect(await listIds(phone.database, 'sessions')).toEqual([]);
    expect(send).not.toHaveBeenCalled();
  });

  it('is logged and leaves the inbox', async () => {
    const { phone } = await TestDevicePair.start();

    phone.transport.receiveChunk(text);
    await waitForSync();

    expect(phone.diagnostics.getEntries()).toHaveLength(1);
    expect(phone.transport.inbox).toEqual([]);
  });

  it('does not block later messages', async () => {
    const devices = await TestDevicePair.start();
    devices.phone.transport.receiveChunk(text);

    const { session } = await devices.saveSession(createRoute());

    expect(await listIds(devices.phone.database, 'sessions')).toEqual([
      session.id,
    ]);
  });
});

it('asks for an update once when a newer version is retried', async () => {
  const { phone } = await TestDevicePair.start();

  phone.transport.receiveChunk(newerChunk);
  phone.transport.receiveChunk(newerChunk);
  await waitForSync();

  expect(phone.notices).toEqual([{ type: 'updateRequired' }]);
});
