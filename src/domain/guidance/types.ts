import type { LatLng } from '../geometry/types';
import type { PointRole } from '../routes/pointRoles';
import type { DraftPoint } from '../routes/types';

/** A fix that the recorder accepted. Both totals count from Start and exclude pauses. */
export interface GuidanceFix extends LatLng {
  movingTimeS: number;
  recordedDistanceM: number;
}

export interface PathLocation {
  /** Distance along the path from its start. */
  pathDistanceM: number;
}

export interface PlannedPoint extends PathLocation {
  point: DraftPoint;
  role: PointRole;
}

export type TurnSide = 'left' | 'right';
export type TurnStrength = 'slight' | 'normal' | 'sharp' | 'uTurn';

export interface Turn extends PathLocation {
  position: LatLng;
  side: TurnSide;
  strength: TurnStrength;
  /** Turns with the same index share one prompt. */
  groupIndex: number;
}

/** Everything that depends only on the route. Each list is sorted by `pathDistanceM`. */
export interface GuidancePlan {
  /** The checkpoints and waypoints. A loop repeats its start, in the role of the finish. */
  path: PlannedPoint[];
  lengthM: number;
  /** The number of checkpoints and waypoints, with a loop's start counted once. */
  pathPointCount: number;
  /** The number of numbered checkpoints, which excludes the start and the finish. */
  checkpointCount: number;
  endsNearStart: boolean;
  turns: Turn[];
  /** One entry for each time that the path passes a marker within 100 m. */
  markerPasses: PlannedPoint[];
  /** The numbered checkpoints, all markers and the finish. */
  listedPoints: PlannedPoint[];
}

export type GuidanceEvent =
  | { type: 'turn'; turns: Turn[] }
  | { type: 'checkpoint' | 'marker'; point: DraftPoint }
  | { type: 'offRoute' | 'onRoute' | 'wrongWay' | 'finish' };

/** The straight line from the athlete to a target. */
export interface TargetDirection {
  /** Clockwise from the athlete's course, or from north until the course is known. */
  relativeBearingDeg: number;
  distanceM: number;
}
