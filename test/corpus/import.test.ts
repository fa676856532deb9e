import { computeLineLengthM } from '../../src/domain/geometry/distance';
import { computeRouteDistanceM } from '../../src/domain/routes/routePath';
import { findRouteViolation } from '../../src/domain/routes/validateRoute';
import {
  describeCorpus,
  importCorpusFile,
  readCorpusDocument,
  readManifest,
} from './corpus';

const CAUSES_BY_REFUSED_FILE = {
  'gps-visualizer-wpt-only-bom.gpx': 'fewer than two points',
  'derived-utf-16le-bom.gpx': 'UTF-16',
  'derived-iso-8859-1-non-ascii.gpx': 'ISO-8859-1',
};
const FILES_WITH_SEVERAL_LINES = [
  'gpsbabel-v10-four-tracks.gpx',
  'waymarkedtrails-156km-no-elevation.gpx',
];

function computeSum(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

describeCorpus('import of real files', () => {
  const entries = readManifest().filter(
    ({ fileName }) => !(fileName in CAUSES_BY_REFUSED_FILE),
  );
  const singleLineEntries = entries.filter(
    ({ fileName, lengthM }) =>
      lengthM > 0 && !FILES_WITH_SEVERAL_LINES.includes(fileName),
  );

  it.each(Object.entries(CAUSES_BY_REFUSED_FILE))(
    'refuses %s with the cause "%s"',
    async (fileName, cause) => {
      await expect(importCorpusFile(fileName)).rejects.toThrow(cause);
    },
  );

  it.each(entries)(
    'reads the reference figures of $fileName',
    async ({
      fileName,
      lengthM,
      trackPointCount,
      routePointCount,
      waypointCount,
      hasHeartRate,
    }) => {
      const { trackSegments, routes, waypoints } =
        await readCorpusDocument(fileName);

      const trackPoints = trackSegments.flatMap(segment => segment.points);
      const lengthsM = [trackSegments, routes].map(segments =>
        computeSum(segments.map(({ points }) => computeLineLengthM(points))),
      );
      expect(lengthsM).toContainEqual(expect.closeTo(lengthM, 1));
      expect({
        trackPointCount: trackPoints.length,
        routePointCount: routes.flatMap(route => route.points).length,
        waypointCount: waypoints.length,
        hasHeartRate: trackPoints.some(point => point.hr !== null),
      }).toEqual({
        trackPointCount,
        routePointCount,
        waypointCount,
        hasHeartRate,
      });
    },
  );

  it.each(entries)(
    'converts $fileName to valid routes of at most 500 points',
    async ({ fileName }) => {
      const drafts = await importCorpusFile(fileName);

      expect(new Set(drafts.map(findRouteViolation))).toEqual(new Set([null]));
    },
  );

  it.each(singleLineEntries)(
    'keeps nine tenths of the length of $fileName',
    async ({ fileName, lengthM }) => {
      const drafts = await importCorpusFile(fileName);

      expect(
        computeSum(drafts.map(computeRouteDistanceM)),
      ).toBeGreaterThanOrEqual(0.9 * lengthM);
    },
  );
});
