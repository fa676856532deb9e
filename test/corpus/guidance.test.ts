import { readFileSync } from 'node:fs';
import {
  SessionReplay,
  type ReplayReport,
} from '../../dev/replay/SessionReplay';
import { selectFixSegments } from '../../dev/replay/recordFixes';
import { computeDistanceM } from '../../src/domain/geometry/distance';
import type { Session } from '../../src/domain/sessions/types';
import {
  describeCorpus,
  getCorpusPath,
  readCorpusDocument,
  readManifest,
} from './corpus';

const MAX_SAMPLE_INTERVAL_S = 3;

/** The 25 m that reach the end, plus the 25 m by which a loop's end may differ from the track's. */
const END_RADIUS_M = 50;

/** How far from its last position the track is, at most, from `elapsedTimeS` on. */
async function computeRemainingRadiusM(fileName: string, elapsedTimeS: number) {
  const fixes = selectFixSegments(await readCorpusDocument(fileName)).flat();
  const fromEpochMs = fixes[0].epochMs + elapsedTimeS * 1000;
  const distancesM = fixes
    .filter(fix => fix.epochMs >= fromEpochMs)
    .map(fix => computeDistanceM(fix, fixes[fixes.length - 1]));
  return Math.max(...distancesM);
}

describeCorpus('guidance on the route made from a recording', () => {
  const recordings = readManifest().filter(
    ({ medianIntervalS }) =>
      medianIntervalS !== null && medianIntervalS <= MAX_SAMPLE_INTERVAL_S,
  );

  describe.each(recordings)('$fileName', ({ fileName, lengthM }) => {
    let session: Session;
    let report: ReplayReport;
    const findEvents = (type: string) =>
      report.events.filter(event => event.type === type);

    beforeAll(async () => {
      const file = { fileName, bytes: readFileSync(getCorpusPath(fileName)) };
      const replay = await SessionReplay.start(file);
      session = await replay.recordTrack(file);
      report = await replay.buildReport();
    });

    it.each(['offRoute', 'wrongWay'])('has no %s event', type => {
      expect(findEvents(type)).toEqual([]);
    });

    it('finishes once', () => {
      expect(findEvents('finish')).toHaveLength(1);
    });

    it('finishes only at the end of the recording', async () => {
      const [{ elapsedTimeS }] = findEvents('finish');

      const radiusM = await computeRemainingRadiusM(fileName, elapsedTimeS);

      expect(radiusM).toBeLessThanOrEqual(END_RADIUS_M);
    });

    it('is not Partial', () => {
      expect(session.routeDurationS).toBeGreaterThan(0);
    });

    it('records the distance within 1%', () => {
      expect(Math.abs(session.distanceM / lengthM - 1)).toBeLessThan(0.01);
    });
  });
});
