import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ReplayReport } from '../../dev/replay/SessionReplay';
import { describeCorpus, getCorpusPath } from './corpus';
import {
  readTrackWithGpsbabel,
  VALID_SCHEMA_REPORT,
  validateSchema,
} from './externalTools';

const RUN_PATH = getCorpusPath('strava-run-loop-1s-hr.gpx');
const RUN_LENGTH_M = 5067;
const UNTIMED_PATH = getCorpusPath('brouter-planned-track.gpx');

function runReplay(...commandArguments: string[]) {
  return spawnSync(
    'npm',
    ['run', '--silent', 'replay:session', '--', ...commandArguments],
    { encoding: 'utf8' },
  );
}

describeCorpus('replay:session', () => {
  describe('with a recorded run as both route and track', () => {
    let report: ReplayReport;
    let exportedText: string;

    beforeAll(() => {
      const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waylark-'));
      const outputPath = path.join(outputDirectory, 'session.gpx');
      report = JSON.parse(
        runReplay(RUN_PATH, RUN_PATH, '--export', outputPath).stdout,
      ) as ReplayReport;
      exportedText = readFileSync(outputPath, 'utf8');
      rmSync(outputDirectory, { recursive: true });
    });

    it('transfers the session', () => {
      expect(report.session?.status).toBe('transferred');
    });

    it('records the distance within 0.5%', () => {
      expect(report.session?.distanceM).toBeGreaterThan(RUN_LENGTH_M * 0.995);
      expect(report.session?.distanceM).toBeLessThan(RUN_LENGTH_M * 1.005);
    });

    it('averages the heart rates that gpsbabel reads', () => {
      const points = readTrackWithGpsbabel(readFileSync(RUN_PATH, 'utf8'));
      const bpms = points.flatMap(({ hr }) => hr ?? []);
      const meanBpm = bpms.reduce((sum, bpm) => sum + bpm) / bpms.length;

      expect(report.session?.avgHr).toBe(Math.round(meanBpm));
    });

    it('never reports offRoute', () => {
      expect(report.events.map(event => event.type)).not.toContain('offRoute');
    });

    it('reaches the finish', () => {
      expect(report.events.at(-1)?.type).toBe('finish');
    });

    it('exports a file that passes the schema', () => {
      expect(validateSchema(exportedText)).toBe(VALID_SCHEMA_REPORT);
    });

    it('exports every point, as gpsbabel reads it from the original', () => {
      expect(readTrackWithGpsbabel(exportedText)).toEqual(
        readTrackWithGpsbabel(readFileSync(RUN_PATH, 'utf8')),
      );
    });
  });

  it('reports only the routes without a track', () => {
    const { stdout } = runReplay(
      getCorpusPath('garmin-basecamp-route-track-waypoints.gpx'),
    );

    expect(JSON.parse(stdout)).toMatchObject({
      routes: [{ name: 'My Track', markerCount: 3, loop: false }],
      session: null,
    });
  });

  it.each([
    [
      'fewer than two points',
      [getCorpusPath('gps-visualizer-wpt-only-bom.gpx')],
    ],
    ['no trkpt with a timestamp', [UNTIMED_PATH, UNTIMED_PATH]],
    ['Usage', []],
  ])('exits 1 with "%s" on stderr', (expectedCause, commandArguments) => {
    const { status, stdout, stderr } = runReplay(...commandArguments);

    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain(expectedCause);
  });
});
