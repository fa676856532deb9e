import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import { createSession } from '../../../test/factories/sessions';
import { exportBackup } from './exportBackup';

function startPhoneWithSession() {
  const route = createRoute();
  return startTestPhone({
    routes: [route],
    sessions: [{ session: createSession(route), route, track: [] }],
  });
}

it('names the file after the local date', async () => {
  const { phone, runtime } = await startTestPhone();
  phone.clock.utcOffsetMinutes = -480;

  await exportBackup(runtime);

  expect(phone.shareSheet.sharedFiles[0].uri).toBe(
    'file:///cache/waylark-backup_2027-01-08.jsonl',
  );
});

it('reports progress after each route and session', async () => {
  const { runtime } = await startPhoneWithSession();
  const onProgress = jest.fn();

  await exportBackup(runtime, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('leaves no partial file when it is aborted', async () => {
  const { phone, runtime } = await startPhoneWithSession();
  const controller = new AbortController();

  const backup = exportBackup(runtime, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(backup).rejects.toThrow('aborted');
  expect(phone.fileSystem.listUris()).toEqual([]);
});
