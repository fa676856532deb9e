import type { LatLng } from '../geometry/types';
import type { Route } from '../routes/types';

export const SESSION_STATUSES = [
  'recording',
  'paused',
  'completed',
  'transferred',
] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

/** A checkpoint that was reached after the start, or the end of the path. */
export interface CheckpointSplit {
  /** A point of the session's route copy. The end of a loop has the id of its start. */
  pointId: string;
  /** Length of the path since the previous split, or since the path was joined. */
  distanceM: number;
  /** Moving time over `distanceM`. */
  durationS: number;
}

/**
 * Moving seconds since leaving the start, at equal steps along the path. The first value is at
 * the start and the last at the end, so the step is the path's length / (length - 1).
 */
export type ProgressProfile = number[];
export const MAX_PROGRESS_PROFILE_LENGTH = 500;

export interface Session {
  id: string;
  routeId: string;
  /** `updatedAt` of the route copy that the session followed. */
  routeVersion: string;
  startAt: string;
  endAt: string;
  /** Local time minus UTC at `startAt`: 780 for UTC+13. */
  utcOffsetMinutes: number;
  movingDurationS: number;
  distanceM: number;
  avgHr: number | null;
  minHr: number | null;
  maxHr: number | null;
  pointsReached: number;
  /** Moving time from the start of the path to its end. Null for a Partial session. */
  routeDurationS: number | null;
  checkpointSplits: CheckpointSplit[];
  /** Empty for a Partial session. */
  progressProfile: ProgressProfile;
  status: SessionStatus;
  source: 'watch';
}

export interface TrackPoint extends LatLng {
  sessionId: string;
  t: string;
  elevationM: number | null;
  accuracyM: number;
  hr: number | null;
  /** Increases after each pause or position jump. No line or distance joins two segments. */
  segmentIndex: number;
}

export type TrackPosition = Pick<TrackPoint, 'lat' | 'lng' | 'segmentIndex'>;

/** A session with everything that is stored or transferred with it. */
export interface RecordedSession {
  session: Session;
  track: TrackPoint[];
  /** The copy of the route that the session followed. */
  route: Route;
}

export type SessionWithRoute = Omit<RecordedSession, 'track'>;
