import { applyPlanarOffset } from '../../src/domain/geometry/positions';
import { computeLineLengthM } from '../../src/domain/geometry/distance';
import type { LatLng } from '../../src/domain/geometry/types';
import { MAX_ROUTE_POINT_COUNT } from '../../src/domain/routes/types';
import { HOME_POSITION } from '../simulation/terrain';
import { addElevations } from './addElevations';
import type { DataSetWriter, RouteTemplate } from './DataSetWriter';

const NAME = 'Wednesday Midwinter Mountain Marathon Around the Whole Marsh';
const LABEL = 'Windmill Meadow warming hut 12';
const TAGS = [
  'winter ultramarathon kit',
  ...'run trail hills bike park coast forest gravel night race long mud snow tempo club ridge river summit weekend'.split(
    ' ',
  ),
];
const LENGTH_M = 123_456;
/** 10:59:59. */
const DURATION_S = 39_599;
const CHECKPOINT_INTERVAL = 40;
const PATH_POINT_COUNT = MAX_ROUTE_POINT_COUNT - 1;
/** Sparse fixes keep four sessions of this length quick to record. */
const FIX_INTERVAL_S = 9;

/** One route with every text and figure at its longest, for layout checks. */
export async function writeExtremeData(writer: DataSetWriter): Promise<void> {
  writer.setClock(400, '20:00');
  await writer.setUnit('m');
  const route = await writer.addRoute(addElevations(createExtremeRoute()));
  for (const daysAgo of [4, 3, 2, 1]) {
    writer.setClock(daysAgo, '06:00');
    await writer.recordSession(route, {
      flatSpeedMps: 3.4 - 0.05 * daysAgo,
      minDurationS: DURATION_S,
      fixIntervalS: FIX_INTERVAL_S,
    });
  }
}

function createExtremeRoute(): RouteTemplate {
  // The length is almost proportional to the radius, so two corrections are exact to a meter.
  const correctRadiusM = (radiusM: number): number =>
    (radiusM * LENGTH_M) / computeLineLengthM(createWindingLine(radiusM));
  const line = createWindingLine(correctRadiusM(correctRadiusM(10_000)));
  const points: RouteTemplate['points'] = line.map((position, index) =>
    index % CHECKPOINT_INTERVAL === 0
      ? { ...position, kind: 'checkpoint', label: LABEL }
      : position,
  );
  points.push({ ...line[2], kind: 'marker', emoji: '⛺', label: LABEL });
  return { name: NAME, tags: TAGS, loop: false, points };
}

/** Most of a wavy circle that starts at `HOME_POSITION`. */
function createWindingLine(radiusM: number): LatLng[] {
  return Array.from({ length: PATH_POINT_COUNT }, (_, index) => {
    const angleRad = (1.8 * Math.PI * index) / PATH_POINT_COUNT;
    const scale =
      1 + 0.2 * Math.sin(5 * angleRad) + 0.05 * Math.sin(23 * angleRad);
    return applyPlanarOffset(HOME_POSITION, {
      eastM: radiusM * scale * Math.sin(angleRad),
      northM: radiusM * (scale * Math.cos(angleRad) - 1),
    });
  });
}
