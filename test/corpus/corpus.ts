import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getFileNameStem } from '../../src/domain/gpx/gpxFileName';
import { readGpxFile } from '../../src/lib/gpx/readGpxFile';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { buildDefaultDrafts } from '../importGpx';
import { parseTable } from './parseTable';

/** Holds gpx/ and gpx-schemas/. The files have their own licenses and stay outside the repository. */
const CORPUS_DIRECTORY = path.resolve(
  process.env.CORPUS_DIRECTORY ?? path.join(__dirname, '../../../shared'),
);
const MANIFEST_PATH = getCorpusPath('manifest.tsv');
const hasCorpus = existsSync(MANIFEST_PATH);

export const GPX_SCHEMA_PATH = path.join(
  CORPUS_DIRECTORY,
  'gpx-schemas/gpx-with-heart-rate.xsd',
);

export function getCorpusPath(fileName: string) {
  return path.join(CORPUS_DIRECTORY, 'gpx', fileName);
}

/** Like `describe`. Without the corpus, it says so and does not call `defineTests`. */
export function describeCorpus(title: string, defineTests: () => void) {
  if (hasCorpus) {
    describe(title, defineTests);
    return;
  }
  process.stderr.write(
    `Skipped "${title}": ${MANIFEST_PATH} does not exist. Set CORPUS_DIRECTORY to run it.\n`,
  );
  // eslint-disable-next-line jest/no-disabled-tests -- Jest fails a file that defines no test.
  it.skip(title, () => undefined);
}

/** The reference figures of each file. */
export function readManifest() {
  return parseTable(readFileSync(MANIFEST_PATH, 'utf8'), '\t').map(row => ({
    fileName: row.file,
    trackPointCount: Number(row.trkpt_count),
    routePointCount: Number(row.rtept_count),
    waypointCount: Number(row.wpt_count),
    lengthM: Number(row.length_m),
    medianIntervalS: Number(row.median_interval_s) || null,
    hasHeartRate: row.has_heart_rate === 'yes',
  }));
}

export function readCorpusDocument(fileName: string) {
  const fileSystem = new FakeFileSystem();
  const bytes = readFileSync(getCorpusPath(fileName));
  return readGpxFile(fileSystem, fileSystem.addExternalFile(fileName, bytes));
}

export async function importCorpusFile(fileName: string) {
  const document = await readCorpusDocument(fileName);
  return buildDefaultDrafts(document, getFileNameStem(fileName));
}
