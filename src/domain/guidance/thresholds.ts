/** A checkpoint or waypoint is reached within this distance. */
export const REACH_RADIUS_M = 25;

/** Farther than this from the path, the athlete is not on it. */
export const OFF_ROUTE_DISTANCE_M = 50;

/** The athlete joins or rejoins the path within this distance. */
export const ON_ROUTE_DISTANCE_M = 30;

/** Turns and markers are announced this far before them. */
export const PROMPT_DISTANCE_M = 50;

/** Movement along the path must reverse by this much to count as a change of direction. */
export const REVERSAL_DISTANCE_M = 15;

/** This long without an accepted fix counts as weak GPS. */
export const FIX_TIMEOUT_S = 10;

/** Progress that exceeds the distance recorded meanwhile by more than this skips part of the path. */
export const MAX_PROGRESS_JUMP_M = 100;

/** An attempt whose progress was ever below this began at the start. */
export const START_ZONE_LENGTH_M = 100;
