import { RADIANS_PER_DEGREE } from '../../domain/geometry/angles';
import { computeDistanceM } from '../../domain/geometry/distance';
import {
  computePlanarOffset,
  interpolatePosition,
} from '../../domain/geometry/positions';
import type { LatLng } from '../../domain/geometry/types';
import {
  selectCourseDeg,
  selectNextPoint,
  selectPathParts,
  selectPosition,
  selectReturnPosition,
} from '../../domain/guidance/guidanceSelectors';
import {
  isOffRoute,
  type GuidanceState,
} from '../../domain/guidance/guidanceState';
import type { GuidancePlan, PlannedPoint } from '../../domain/guidance/types';
import { FACE_DIAMETER, FACE_RADIUS } from './faceGeometry';

/** Meters per face unit. A tap selects the next one. */
export const MAP_SCALES = [2, 6, 20];

/** The band between the banner and the figures, in face units. */
export const MAP_TOP = 72;
export const MAP_BOTTOM = 160;

const FOLLOWING_ANCHOR = { x: FACE_RADIUS, y: 134 };
const CENTER_ANCHOR = { x: FACE_RADIUS, y: (MAP_TOP + MAP_BOTTOM) / 2 };
const MAX_RETURN_LINE_LENGTH = 54;
const MAX_PIN_OFFSET_Y = 36;
const MIN_PIN_SPACING = 22;
const MIN_DOT_SPACING = 14;

/** Face units from the top left. */
export interface FacePoint {
  x: number;
  y: number;
}

export interface MapPin
  extends FacePoint, Pick<PlannedPoint, 'point' | 'role'> {
  isNext: boolean;
}

/** Draws `origin` at `anchor`. */
interface Camera {
  origin: LatLng;
  anchor: FacePoint;
  metersPerUnit: number;
}

/** The visible part of the heading-up map. */
export interface MapScene {
  /** Null before the first fix, when the map is centered on the start. */
  athlete: FacePoint | null;
  travelledLines: FacePoint[][];
  remainingLines: FacePoint[][];
  /** From the athlete to the start, or back to the path. Empty while on the path. */
  returnLine: FacePoint[];
  isOffRoute: boolean;
  waypointDots: MapPin[];
  pins: MapPin[];
}

export function buildMapScene(
  plan: GuidancePlan,
  guidance: GuidanceState,
  metersPerUnit: number,
): MapScene {
  const position = selectPosition(guidance);
  const returnPosition = selectReturnPosition(plan, guidance);
  const returnLine =
    position && returnPosition ? [position, returnPosition] : [];
  const projectPosition = createProjection(
    selectCamera(position ?? plan.path[0].point, returnPosition, metersPerUnit),
    selectCourseDeg(guidance) ?? 0,
  );
  const { travelled, remaining } = selectPathParts(plan, guidance);
  const visiblePins = listPins(plan, guidance, projectPosition);

  return {
    athlete: position && projectPosition(position),
    travelledLines: cullLine(travelled.map(projectPosition)),
    remainingLines: cullLine(remaining.map(projectPosition)),
    returnLine: returnLine.map(projectPosition),
    isOffRoute: isOffRoute(guidance),
    waypointDots: removeOverlaps(
      visiblePins.filter(pin => pin.role.type === 'waypoint'),
      MIN_DOT_SPACING,
    ),
    pins: removeOverlaps(
      visiblePins.filter(pin => pin.role.type !== 'waypoint'),
      MIN_PIN_SPACING,
    ),
  };
}

/** Away from the path, the camera shows both the athlete and the way back, which may be behind. */
function selectCamera(
  position: LatLng,
  returnPosition: LatLng | null,
  metersPerUnit: number,
): Camera {
  if (returnPosition === null) {
    return { origin: position, anchor: FOLLOWING_ANCHOR, metersPerUnit };
  }
  return {
    origin: interpolatePosition(position, returnPosition, 0.5),
    anchor: CENTER_ANCHOR,
    metersPerUnit: Math.max(
      metersPerUnit,
      computeDistanceM(position, returnPosition) / MAX_RETURN_LINE_LENGTH,
    ),
  };
}

function createProjection(
  { origin, anchor, metersPerUnit }: Camera,
  courseDeg: number,
): (position: LatLng) => FacePoint {
  const sine = Math.sin(courseDeg * RADIANS_PER_DEGREE) / metersPerUnit;
  const cosine = Math.cos(courseDeg * RADIANS_PER_DEGREE) / metersPerUnit;
  return position => {
    const { eastM, northM } = computePlanarOffset(origin, position);
    return {
      x: anchor.x + eastM * cosine - northM * sine,
      y: anchor.y - eastM * sine - northM * cosine,
    };
  };
}

/** The visible points, the next one first, so that it wins an overlap. */
function listPins(
  plan: GuidancePlan,
  guidance: GuidanceState,
  projectPosition: (position: LatLng) => FacePoint,
): MapPin[] {
  const nextPoint = selectNextPoint(plan, guidance);
  const markers = plan.listedPoints.filter(
    ({ role }) => role.type === 'marker',
  );
  const pins: MapPin[] = [];
  for (const candidate of [nextPoint, ...plan.path, ...markers]) {
    if (candidate === null) {
      continue;
    }
    const { point, role } = candidate;
    const { x, y } = projectPosition(point);
    if (
      x >= 0 &&
      x <= FACE_DIAMETER &&
      Math.abs(y - CENTER_ANCHOR.y) <= MAX_PIN_OFFSET_Y
    ) {
      pins.push({ x, y, point, role, isNext: candidate === nextPoint });
    }
  }
  return pins;
}

function removeOverlaps(pins: MapPin[], minSpacing: number): MapPin[] {
  const keptPins: MapPin[] = [];
  for (const pin of pins) {
    if (
      keptPins.every(
        ({ x, y }) => Math.hypot(pin.x - x, pin.y - y) >= minSpacing,
      )
    ) {
      keptPins.push(pin);
    }
  }
  return keptPins;
}

/** Splits `line` into the runs of segments whose bounding boxes touch the face. */
function cullLine(line: FacePoint[]): FacePoint[][] {
  const runs: FacePoint[][] = [];
  let currentRun: FacePoint[] | null = null;
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const to = line[index];
    if (!overlapsFace(from.x, to.x) || !overlapsFace(from.y, to.y)) {
      currentRun = null;
    } else if (currentRun === null) {
      currentRun = [from, to];
      runs.push(currentRun);
    } else {
      currentRun.push(to);
    }
  }
  return runs;
}

function overlapsFace(from: number, to: number): boolean {
  return Math.max(from, to) >= 0 && Math.min(from, to) <= FACE_DIAMETER;
}
