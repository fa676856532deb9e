import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readWatchInstallationId } from '../../../src/database/sync/installationRepository';
import { joinChunks, parseChunk } from '../../../src/domain/sync/chunks';
import { decodeMessage } from '../../../src/domain/sync/messageCodec';
import { createChunkTexts } from '../../factories/messages';
import { readPhoneData } from '../../readPhoneData';
import { TestDevicePair } from '../../sync/TestDevicePair';
import { waitForSync } from '../../waitForSync';
import { phoneMessages, route, session, track } from './interopData';

// The other half is WatchCore's InteropTests.swift, which keeps watchChunks.json current.

it('encodes the chunks that the Swift watch is tested with', () => {
  const chunkTexts = phoneMessages.flatMap(createChunkTexts);

  updateFixtureOnRequest('phoneChunks.json', chunkTexts);
  expect(chunkTexts).toEqual(readFixture('phoneChunks.json'));
  expect(chunkTexts.length).toBeGreaterThan(phoneMessages.length);
});

it('stores the chunked session of the Swift watch with equal values', async () => {
  const phone = await receiveWatchChunks();

  const { sessions } = await readPhoneData(phone.database);

  expect(sessions).toEqual([
    { session: { ...session, status: 'transferred' }, route, track },
  ]);
});

it('stores the installation id of the Swift watch', async () => {
  const phone = await receiveWatchChunks();

  expect(await readWatchInstallationId(phone.database)).toBe('id-1');
});

it('decodes an ack of the Swift watch for each message', () => {
  const acks = readFixture('watchChunks.json')
    .map(parseChunk)
    .filter(chunk => chunk.chunkCount === 1)
    .map(chunk => decodeMessage(joinChunks([chunk])))
    .filter(message => message.type === 'ack');

  expect(acks).toEqual(
    phoneMessages.map(({ messageId }) => ({
      type: 'ack',
      id: messageId,
      supersededAt: null,
    })),
  );
});

async function receiveWatchChunks() {
  const { phone } = await TestDevicePair.start({ routes: [route] });
  for (const text of readFixture('watchChunks.json')) {
    phone.transport.receiveChunk(text);
  }
  await waitForSync();
  return phone;
}

function readFixture(fileName: string) {
  const json = readFileSync(path.join(__dirname, fileName), 'utf8');
  return JSON.parse(json) as string[];
}

function updateFixtureOnRequest(fileName: string, chunkTexts: string[]) {
  if (process.env.UPDATE_INTEROP_FIXTURES === '1') {
    const json = `${JSON.stringify(chunkTexts, null, 2)}\n`;
    writeFileSync(path.join(__dirname, fileName), json);
  }
}
