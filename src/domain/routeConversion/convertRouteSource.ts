import { computeDistanceM, computeLineLengthM } from '../geometry/distance';
import type { ElevatedPosition } from '../geometry/types';
import { computeRouteDistanceM } from '../routes/routePath';
import type { DraftPoint, RouteGeometry } from '../routes/types';
import type { Steps } from '../steps/steps';
import { simplifyPath } from './simplifyPath';
import { countRouteParts, splitRoute } from './splitRoute';
import type {
  PointContent,
  RouteConversion,
  RouteSource,
  SourceLine,
} from './types';

const MIN_TOLERANCE_M = 3;
const MAX_TOLERANCE_M = 15;
const MAX_LOOP_GAP_M = 25;

type CreateId = () => string;

/** `lineIndex` selects one of `source.lines`; the default is the longest. */
export function* convertRouteSource(
  source: RouteSource,
  createId: CreateId,
  lineIndex = 0,
): Steps<RouteConversion> {
  if (source.type === 'lines') {
    return yield* convertLine(
      source.lines[lineIndex],
      source.markers,
      createId,
    );
  }
  if (source.type === 'checkpoints') {
    return {
      routes: yield* buildRoutes(source.points, [], createId),
      tags: [],
      sourceLengthM: computeLineLengthM(source.points),
      simplification: null,
    };
  }
  const route = {
    points: assignIds(source.points, createId),
    loop: source.loop,
  };
  return {
    routes: [route],
    tags: source.tags,
    sourceLengthM: computeRouteDistanceM(route),
    simplification: null,
  };
}

function* convertLine(
  line: SourceLine,
  markers: PointContent[],
  createId: CreateId,
): Steps<RouteConversion> {
  const { points, toleranceM } = yield* simplifyToFit(
    line.points,
    markers.length,
  );
  const sourcePointCount = line.points.length;
  return {
    routes: yield* buildRoutes(points.map(buildWaypoint), markers, createId),
    tags: [],
    sourceLengthM: line.lengthM,
    simplification:
      points.length < sourcePointCount
        ? { sourcePointCount, toleranceM }
        : null,
  };
}

/** Finds by bisection the lowest whole tolerance that needs no more routes than the highest does. */
function* simplifyToFit(
  line: readonly ElevatedPosition[],
  markerCount: number,
): Steps<{ points: ElevatedPosition[]; toleranceM: number }> {
  const countRoutes = (points: ElevatedPosition[]): number =>
    countRouteParts(points.length + markerCount);

  // A higher tolerance keeps a subset of these points, so `line` itself is processed once.
  const finestPoints = yield* simplifyPath(line, MIN_TOLERANCE_M);
  let fit = {
    points: yield* simplifyPath(finestPoints, MAX_TOLERANCE_M),
    toleranceM: MAX_TOLERANCE_M,
  };
  const routeCount = countRoutes(fit.points);
  if (countRoutes(finestPoints) <= routeCount) {
    return { points: finestPoints, toleranceM: MIN_TOLERANCE_M };
  }

  let insufficientToleranceM = MIN_TOLERANCE_M;
  while (fit.toleranceM - insufficientToleranceM > 1) {
    const toleranceM = Math.floor(
      (insufficientToleranceM + fit.toleranceM) / 2,
    );
    // A lower tolerance keeps the points of `fit`, so only the spans between them are searched.
    const points = yield* simplifyPath(
      finestPoints,
      toleranceM,
      new Set(fit.points),
    );
    if (countRoutes(points) <= routeCount) {
      fit = { points, toleranceM };
    } else {
      insufficientToleranceM = toleranceM;
    }
  }
  return fit;
}

function buildWaypoint({
  lat,
  lng,
  elevationM,
}: ElevatedPosition): PointContent {
  return { kind: 'waypoint', lat, lng, elevationM, emoji: null, label: null };
}

function* buildRoutes(
  wholePath: PointContent[],
  allMarkers: PointContent[],
  createId: CreateId,
): Steps<RouteGeometry[]> {
  const parts = yield* splitRoute(
    {
      path: assignIds(wholePath, createId),
      markers: assignIds(allMarkers, createId),
    },
    createId,
  );
  return parts.map(({ path, markers }) => {
    const loop =
      parts.length === 1 &&
      path.length > 2 &&
      computeEndGapM(path) <= MAX_LOOP_GAP_M;
    const pathPoints = loop ? buildLoopPath(path) : buildOpenPath(path);
    return { points: [...pathPoints, ...markers], loop };
  });
}

function buildOpenPath(path: DraftPoint[]): DraftPoint[] {
  return [
    { ...path[0], kind: 'checkpoint' },
    ...path.slice(1, -1),
    { ...path[path.length - 1], kind: 'checkpoint' },
  ];
}

/** Both ends of a loop are its first point, so a last point that repeats it is removed. */
function buildLoopPath(path: DraftPoint[]): DraftPoint[] {
  const isStartRepeated = computeEndGapM(path) <= MIN_TOLERANCE_M;
  return [
    { ...path[0], kind: 'checkpoint' },
    ...path.slice(1, isStartRepeated ? -1 : undefined),
  ];
}

function computeEndGapM(path: DraftPoint[]): number {
  return computeDistanceM(path[0], path[path.length - 1]);
}

function assignIds(points: PointContent[], createId: CreateId): DraftPoint[] {
  return points.map(point => ({ ...point, id: createId() }));
}
