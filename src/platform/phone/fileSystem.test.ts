import { existsSync, readFileSync, rmSync, utimesSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CachesDirectoryPath } from '../../../test/fakes/fakeFileSystemLibrary';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('../../../test/fakes/fakeFileSystemLibrary'),
);

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

async function writeAgedExport(ageMinutes: number) {
  const path = fileURLToPath(
    await fileSystem.writeCacheFile('Earlier.gpx', ''),
  );
  const modificationDate = new Date(Date.now() - ageMinutes * 60_000);
  utimesSync(path, modificationDate, modificationDate);
  return path;
}

it('returns a URI that keeps the reserved characters of a file name', async () => {
  const uri = await fileSystem.writeCacheFile('Crête #2 100%?.gpx', '');

  expect(basename(fileURLToPath(uri))).toBe('Crête #2 100%?.gpx');
});

it('appends UTF-8 text to the file behind a URI', async () => {
  const uri = await fileSystem.writeCacheFile('Crête #2.gpx', 'Water ');

  await fileSystem.appendText(uri, '💧');

  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('Water 💧');
});

it.each([
  { range: 'inside the file', byteOffset: 1, expectedBytes: [0xc3, 0xa9] },
  { range: 'across the end', byteOffset: 3, expectedBytes: [0x7a] },
  { range: 'at the end', byteOffset: 4, expectedBytes: [] },
])('reads a range $range', async ({ byteOffset, expectedBytes }) => {
  const uri = await fileSystem.writeCacheFile('Ridge.gpx', 'aéz');

  const bytes = await fileSystem.readBytes(uri, byteOffset, 2);

  expect([...bytes]).toEqual(expectedBytes);
});

it('deletes the file behind a URI', async () => {
  const uri = await fileSystem.writeCacheFile('Crête #2.gpx', '');

  await fileSystem.deleteFile(uri);

  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

it('deletes an export older than an hour when it writes the next', async () => {
  const path = await writeAgedExport(61);

  await fileSystem.writeCacheFile('Ridge.gpx', '');

  expect(existsSync(path)).toBe(false);
});

it('keeps a recent export, which another app may still read', async () => {
  const path = await writeAgedExport(5);

  await fileSystem.writeCacheFile('Ridge.gpx', '');

  expect(existsSync(path)).toBe(true);
});
