import fc from 'fast-check';
import { createBackupText } from '../../../test/createBackupText';
import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { inspectBackup } from './readBackup';

let backupText: string;

beforeAll(async () => {
  const route = createRoute({ name: 'Étang 💧' });
  const sessions = [createSession(route), createSession(route)].map(
    session => ({ session, route, track: createTrack(session, 5) }),
  );
  backupText = await createBackupText({ routes: [route], sessions });
});

function inspectContent(content: string | Uint8Array) {
  const fileSystem = new FakeFileSystem();
  return inspectBackup(
    fileSystem,
    fileSystem.addExternalFile('backup', content),
  );
}

it('counts the routes and sessions', async () => {
  expect(await inspectContent(backupText)).toEqual({
    createdAt: '2027-01-09T07:00:00.000Z',
    routeCount: 1,
    sessionCount: 2,
  });
});

it('accepts a file that an editor saved with a BOM and CRLF line ends', async () => {
  const editedText = `\uFEFF${backupText.replaceAll('\n', '\r\n')}\r\n`;

  expect(await inspectContent(editedText)).toMatchObject({ sessionCount: 2 });
});

it('refuses a file that is cut at any byte', async () => {
  const bytes = new TextEncoder().encode(backupText);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async byteCount => {
      await expect(
        inspectContent(bytes.slice(0, byteCount)),
      ).rejects.toMatchObject({ reason: 'damaged' });
    }),
    {
      seed: 1,
      numRuns: 1000,
      examples: [[0], [bytes.length - 1], [bytes.lastIndexOf(0x0a)]],
    },
  );
});

it.each([
  [
    'a changed digit',
    (text: string) => text.replace('"avgHr":150', '"avgHr":151'),
  ],
  [
    'a missing session',
    (text: string) => text.replace(/{"type":"session".*\n/, ''),
  ],
  [
    'a missing route copy',
    (text: string) => text.replace(/{"type":"routeCopy".*\n/, ''),
  ],
  ['a second backup appended', (text: string) => `${text}\n${text}`],
])('refuses a file with %s', async (_, damageText) => {
  await expect(inspectContent(damageText(backupText))).rejects.toMatchObject({
    reason: 'damaged',
  });
});

it('refuses a newer version, whatever its other fields', async () => {
  await expect(
    inspectContent('{"format":"waylark-backup","version":2}\n'),
  ).rejects.toMatchObject({ reason: 'newerVersion' });
});

it.each([
  ['a GPX file', '<gpx></gpx>'],
  ['a GPX file with a leading line break', '\n<gpx></gpx>'],
  ['an indented JSON file', '{\n  "type": "Feature"\n}\n'],
  ['a JPEG file', Uint8Array.of(0xff, 0xd8, 0xff)],
])('refuses %s as not a backup', async (_, content) => {
  await expect(inspectContent(content)).rejects.toMatchObject({
    reason: 'notBackup',
  });
});
