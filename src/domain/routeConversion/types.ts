import type { ElevatedPosition } from '../geometry/types';
import type { DraftPoint, RouteGeometry } from '../routes/types';

/** A route point that has no id yet. */
export type PointContent = Omit<DraftPoint, 'id'>;

export interface LineSegment {
  name: string | null;
  points: readonly ElevatedPosition[];
}

/** One or more joined segments, with at least two points. */
export interface SourceLine extends LineSegment {
  lengthM: number;
}

/** Recorded or drawn lines, of which the user chooses one. */
export interface LinesSource {
  type: 'lines';
  name: string | null;
  /** Longest first, and never empty. */
  lines: SourceLine[];
  markers: PointContent[];
}

/** Separate places, each of which becomes a checkpoint. */
interface CheckpointsSource {
  type: 'checkpoints';
  name: string | null;
  points: PointContent[];
}

/** A route that Waylark exported. It is not converted. */
export interface ExactSource {
  type: 'exact';
  name: string | null;
  tags: string[];
  points: PointContent[];
  loop: boolean;
}

/** What a GPX file or a session offers for new routes. */
export type RouteSource = LinesSource | CheckpointsSource | ExactSource;

export interface RouteConversion {
  /** More than one after a split. Each starts where the previous one ends. */
  routes: RouteGeometry[];
  tags: string[];
  sourceLengthM: number;
  /** Null when no point was removed. */
  simplification: { sourcePointCount: number; toleranceM: number } | null;
}
