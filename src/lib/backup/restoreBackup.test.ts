import fc from 'fast-check';
import { createBackupText } from '../../../test/createBackupText';
import { startTestPhone, type PhoneData } from '../../../test/createTestPhone';
import { phoneDataArbitrary } from '../../../test/factories/phoneDataArbitrary';
import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { readPhoneData } from '../../../test/readPhoneData';
import { findWatchStatus } from '../../database/sync/routeStatusRepository';
import { deleteSession } from '../sessions/deleteSession';
import { restoreBackup } from './restoreBackup';

const olderRoute = createRoute({
  name: 'Older',
  updatedAt: '2027-01-01T08:00:00.000Z',
});
const newerRoute = {
  ...olderRoute,
  name: 'Newer',
  updatedAt: '2027-01-02T08:00:00.000Z',
};
const session = createSession(olderRoute);
const recordedSession = {
  session,
  route: olderRoute,
  track: createTrack(session, 9000),
};
const dataWithSession = { routes: [olderRoute], sessions: [recordedSession] };

async function prepareRestore(
  backupData: PhoneData,
  phoneData: PhoneData = {},
) {
  const { phone, runtime } = await startTestPhone(phoneData);
  const uri = phone.fileSystem.addExternalFile(
    'backup',
    await createBackupText(backupData),
  );
  return { phone, runtime, uri };
}

it('gives an empty database the data that was backed up', async () => {
  await fc.assert(
    fc.asyncProperty(phoneDataArbitrary, async data => {
      const { runtime, uri } = await prepareRestore(data);

      await restoreBackup(runtime, uri);

      expect(await readPhoneData(runtime.database)).toEqual(data);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('restores a session that spans several chunks of the file', async () => {
  const { runtime, uri } = await prepareRestore(dataWithSession);

  await restoreBackup(runtime, uri);

  expect((await readPhoneData(runtime.database)).sessions).toEqual([
    recordedSession,
  ]);
});

it('adds nothing when it is repeated', async () => {
  const { runtime, uri } = await prepareRestore(dataWithSession);
  await restoreBackup(runtime, uri);

  expect(await restoreBackup(runtime, uri)).toMatchObject({
    routeCount: 0,
    sessionCount: 0,
  });
});

it.each([
  ['backup', newerRoute, olderRoute],
  ['phone', olderRoute, newerRoute],
])(
  'keeps the newer route when the %s has it',
  async (_, backupRoute, phoneRoute) => {
    const { runtime, uri } = await prepareRestore(
      { routes: [backupRoute] },
      { routes: [phoneRoute] },
    );

    await restoreBackup(runtime, uri);

    expect((await readPhoneData(runtime.database)).routes).toEqual([
      newerRoute,
    ]);
  },
);

it('does not mark a restored route as being on the watch', async () => {
  const { runtime, uri } = await prepareRestore({
    routes: [{ ...olderRoute, syncedToWatchAt: olderRoute.updatedAt }],
  });

  await restoreBackup(runtime, uri);

  expect(
    (await readPhoneData(runtime.database)).routes[0].syncedToWatchAt,
  ).toBeNull();
});

it('queues the new version of a route that is on the watch', async () => {
  const { phone, runtime, uri } = await prepareRestore(
    { routes: [newerRoute] },
    { routes: [olderRoute] },
  );
  phone.storage.sqlite.run("UPDATE routes SET watchStatus = 'onWatch'");

  await restoreBackup(runtime, uri);

  expect(await findWatchStatus(runtime.database, olderRoute.id)).toBe(
    'waiting',
  );
});

it('brings back a deleted session', async () => {
  const { runtime, uri } = await prepareRestore(
    dataWithSession,
    dataWithSession,
  );
  await deleteSession(runtime, session);

  expect(await restoreBackup(runtime, uri)).toMatchObject({ sessionCount: 1 });
});

it('never turns diagnostics back on', async () => {
  const { runtime, uri } = await prepareRestore(
    {},
    { settings: { diagnosticsEnabled: false } },
  );

  await restoreBackup(runtime, uri);

  expect(
    (await readPhoneData(runtime.database)).settings.diagnosticsEnabled,
  ).toBe(false);
});

it('stores nothing when the disk fills up', async () => {
  const { phone, runtime, uri } = await prepareRestore(dataWithSession);
  phone.storage.setDiskFull(true);

  await expect(restoreBackup(runtime, uri)).rejects.toThrow('disk is full');

  expect((await readPhoneData(runtime.database)).routes).toEqual([]);
});
