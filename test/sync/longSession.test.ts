import { readTrack } from '../../src/database/trackRepository';
import { createNoisyTrack } from '../factories/noisyTrack';
import { createSquareRoute } from '../factories/routes';
import { createSession } from '../factories/sessions';
import type { ChunkFault } from '../fakes/FakeLinkTransport';
import { waitForSync } from '../waitForSync';
import { storeWatchSession } from './storeWatchSession';
import { TestDevicePair } from './TestDevicePair';

const POINT_COUNT = 36_000;

const route = createSquareRoute();
const session = createSession(route, { movingDurationS: POINT_COUNT });
const track = createNoisyTrack(session, POINT_COUNT);

let devices: TestDevicePair;

beforeEach(async () => {
  devices = await TestDevicePair.startWithSentRoute(route);
});

it('sends at most 22 bytes a point', async () => {
  await saveLongSession();

  const bytesPerPoint = devices.watch.transport.sentByteCount / POINT_COUNT;
  expect(await countPhonePoints()).toBe(POINT_COUNT);
  expect(bytesPerPoint).toBeLessThanOrEqual(22);
});

it('stores the session in at most 400 SQL calls', async () => {
  const { storage } = devices.phone.fakes;
  storage.statementCount = 0;

  await saveLongSession();

  expect(storage.statementCount).toBeLessThanOrEqual(400);
  expect(await countPhonePoints()).toBe(POINT_COUNT);
});

it('completes although every attempt loses, repeats and reorders chunks', async () => {
  const faults: (ChunkFault | null)[] = [
    'drop',
    'delay',
    'drop',
    null,
    'duplicate',
    'drop',
    null,
  ];
  let chunkCount = 0;
  devices.channel.selectFault = () => faults[chunkCount++ % faults.length];
  await saveLongSession();

  for (let retryCount = 0; retryCount < 4; retryCount += 1) {
    await devices.releaseDelayedChunks();
    await devices.runRetries();
  }

  expect(await countPhonePoints()).toBe(POINT_COUNT);
});

it('completes over connections that each carry only ten chunks', async () => {
  let chunkCount = 0;
  devices.channel.selectFault = () =>
    ++chunkCount % 11 === 0 ? 'disconnect' : null;
  await saveLongSession();

  for (let connectionCount = 1; connectionCount < 3; connectionCount += 1) {
    devices.channel.setStatus('connected');
    await waitForSync();
  }

  expect(await countPhonePoints()).toBe(POINT_COUNT);
});

async function saveLongSession() {
  await storeWatchSession(devices.watch, { session, track, route });
  await waitForSync();
}

async function countPhonePoints() {
  return (await readTrack(devices.phone.database, session.id)).length;
}
