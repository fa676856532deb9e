import {
  computeCumulativeDistancesM,
  computeDistanceM,
} from '../geometry/distance';
import { assignPointRoles } from '../routes/pointRoles';
import { getPathLine, isPathPoint } from '../routes/routePath';
import type { RouteGeometry } from '../routes/types';
import { findMarkerPasses } from './markerPasses';
import { comparePathLocations } from './pathLocations';
import { findTurns } from './turns';
import type { GuidancePlan, PlannedPoint } from './types';

const MAX_ANNOUNCED_MARKER_DISTANCE_M = 100;
const MAX_END_TO_START_DISTANCE_M = 50;

interface MarkerPass extends PlannedPoint {
  crossTrackDistanceM: number;
}

/** The path's points with their roles and distances from the start. */
export function planPath(route: RouteGeometry): PlannedPoint[] {
  const line = getPathLine(route);
  const roles = assignPointRoles({ points: line, loop: false });
  const distancesM = computeCumulativeDistancesM(line);
  return line.map((point, index) => ({
    point,
    role: roles[index],
    pathDistanceM: distancesM[index],
  }));
}

function planMarkerPasses(
  route: RouteGeometry,
  path: readonly PlannedPoint[],
): MarkerPass[] {
  return route.points
    .filter(point => !isPathPoint(point))
    .flatMap(point =>
      findMarkerPasses(path, point).map(
        ({ pathDistanceM, crossTrackDistanceM }): MarkerPass => ({
          point,
          role: { type: 'marker' },
          pathDistanceM,
          crossTrackDistanceM,
        }),
      ),
    )
    .sort(comparePathLocations);
}

/** `route` must have at least one checkpoint or waypoint. */
export function createGuidancePlan(route: RouteGeometry): GuidancePlan {
  const path = planPath(route);
  const end = path[path.length - 1];
  const checkpoints = path.filter(({ role }) => role.type === 'checkpoint');
  const markerPasses = planMarkerPasses(route, path);
  return {
    path,
    lengthM: end.pathDistanceM,
    pathPointCount: route.points.filter(isPathPoint).length,
    checkpointCount: checkpoints.length,
    endsNearStart:
      computeDistanceM(path[0].point, end.point) <= MAX_END_TO_START_DISTANCE_M,
    turns: findTurns(path),
    markerPasses: markerPasses.filter(
      pass => pass.crossTrackDistanceM <= MAX_ANNOUNCED_MARKER_DISTANCE_M,
    ),
    listedPoints: [...checkpoints, ...markerPasses, end].sort(
      comparePathLocations,
    ),
  };
}
