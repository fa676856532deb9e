import { randomUUID } from 'node:crypto';
import { searchPlaces } from '../../src/database/phone/placeRepository';
import { listRouteSummaries } from '../../src/database/phone/routeSummaryRepository';
import { restoreBackup } from '../../src/lib/backup/restoreBackup';
import { startPhoneRuntime } from '../../src/lib/phoneRuntime';
import { sendRouteToWatch } from '../../src/lib/sync/watchRoutes';
import { createTestPhone, startTestPhone } from '../createTestPhone';
import { importGpx } from '../importGpx';
import { readPhoneData } from '../readPhoneData';
import { waitForSync } from '../waitForSync';
import { loadSqlDump, readReleasedFile } from './releasedFiles';
import { harborRoute, phoneData, ridgeRoute } from './version1Values';

describe('a version 1 database', () => {
  it('keeps its routes, its session on an older route version and its settings', async () => {
    const { runtime } = await launchPhone();

    expect(await readPhoneData(runtime.database)).toEqual({
      ...phoneData,
      routes: [
        harborRoute,
        { ...ridgeRoute, syncedToWatchAt: '2027-01-09T07:00:00.000Z' },
      ],
    });
  });

  it('lists a route by its tag', async () => {
    const { runtime } = await launchPhone();

    const summaries = await listRouteSummaries(
      runtime.database,
      { sortOrder: 'name', tag: 'trail', searchText: '' },
      0,
    );

    expect(summaries).toMatchObject([
      { name: 'Río Ridge', watchStatus: 'onWatch' },
    ]);
  });

  it('finds a marker by its label', async () => {
    const { runtime } = await launchPhone();

    expect(await searchPlaces(runtime.database, 'fountain')).toMatchObject([
      { name: 'Fountain', emoji: '💧', lat: 46.5025, lng: 7.2501 },
    ]);
  });

  it('sends its queued message', async () => {
    const { watchLink } = await launchPhone();

    watchLink.setStatus('connected');
    await waitForSync();

    expect(watchLink.sentMessages).toMatchObject([
      { type: 'route.upsert', route: harborRoute },
    ]);
  });

  it('takes the best time from the session on the older route version', async () => {
    const { runtime, watchLink } = await launchPhone();
    watchLink.setStatus('connected');

    await sendRouteToWatch(runtime, 'ridge');
    await waitForSync();

    expect(watchLink.sentMessages.at(-1)).toMatchObject({
      bestProgressProfile: [0, 45, 80],
    });
  });
});

it('restores a version 1 backup', async () => {
  const { phone, runtime } = await startTestPhone();
  const uri = phone.fileSystem.addExternalFile(
    'backup.jsonl',
    readReleasedFile('version1/backup.jsonl'),
  );

  await restoreBackup(runtime, uri);

  expect(await readPhoneData(runtime.database)).toEqual(phoneData);
});

it('imports a route that version 1 exported', () => {
  const drafts = importGpx(readReleasedFile('version1/route.gpx'));

  expect(drafts).toMatchObject([
    {
      name: 'Río Ridge',
      tags: ['Trail'],
      loop: false,
      points: [
        { kind: 'checkpoint', lat: 46.5, lng: 7.25, elevationM: 800 },
        { kind: 'checkpoint', lat: 46.501, label: 'Bridge', elevationM: 805.5 },
        { kind: 'waypoint', lat: 46.502, label: null, elevationM: null },
        { kind: 'checkpoint', lat: 46.503, label: null, elevationM: 812 },
        { kind: 'marker', lat: 46.5025, label: 'Fountain', emoji: '💧' },
      ],
    },
  ]);
});

async function launchPhone() {
  const phone = await createTestPhone();
  const storage = await loadSqlDump('version1/phone.sql');
  const runtime = await startPhoneRuntime({
    ...phone,
    openSqlConnection: storage.openConnection,
    // The dump already holds the first sequential ids.
    createId: randomUUID,
  });
  return { runtime, watchLink: phone.watchLink };
}
