import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import type { Session } from '../../domain/sessions/types';
import { saveRouteChanges } from '../routes/saveRoute';
import { exportSession } from './exportSession';

async function startPhoneWithSession(overrides: Partial<Session> = {}) {
  const route = createRoute({ name: 'River Run' });
  const session = createSession(route, overrides);
  const sessions = [{ session, route, track: createTrack(session, 2500) }];
  return {
    ...(await startTestPhone({ routes: [route], sessions })),
    route,
    session,
  };
}

it('shares a GPX file with the whole stored track', async () => {
  const { phone, runtime, session } = await startPhoneWithSession();

  await exportSession(runtime, session);

  const text = await phone.fileSystem.readText(
    phone.shareSheet.sharedFiles[0].uri,
  );
  expect(text.match(/<trkpt/g)).toHaveLength(2500);
});

it('dates the file in the UTC offset of the session', async () => {
  const { phone, runtime, session } = await startPhoneWithSession({
    startAt: '2027-01-09T18:00:00.000Z',
    utcOffsetMinutes: 13 * 60,
  });
  phone.clock.utcOffsetMinutes = -5 * 60;

  await exportSession(runtime, session);

  expect(phone.shareSheet.sharedFiles).toEqual([
    {
      uri: 'file:///cache/River_Run_2027-01-10.gpx',
      mimeType: 'application/gpx+xml',
    },
  ]);
});

it('names the file after the current name of the route', async () => {
  const { phone, runtime, route, session } = await startPhoneWithSession();
  await saveRouteChanges(runtime, route.id, { ...route, name: 'Canal' });

  await exportSession(runtime, session);

  expect(phone.shareSheet.sharedFiles[0].uri).toContain('/Canal_');
});

it('resolves when the share sheet is cancelled', async () => {
  const { phone, runtime, session } = await startPhoneWithSession();
  phone.shareSheet.result = 'cancelled';

  await expect(exportSession(runtime, session)).resolves.toBe('cancelled');
});

it('shares nothing when the file cannot be written', async () => {
  const { phone, runtime, session } = await startPhoneWithSession();
  phone.fileSystem.writeError = new Error('ENOSPC');

  await expect(exportSession(runtime, session)).rejects.toThrow('ENOSPC');
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

it('leaves no partial file when the disk fills', async () => {
  const { phone, runtime, session } = await startPhoneWithSession();
  jest
    .spyOn(phone.fileSystem, 'appendText')
    .mockResolvedValueOnce()
    .mockRejectedValue(new Error('ENOSPC'));

  await Promise.allSettled([exportSession(runtime, session)]);

  expect(phone.fileSystem.listUris()).toEqual([]);
});
