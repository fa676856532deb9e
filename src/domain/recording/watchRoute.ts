import type { RouteSummary } from '../routes/routeSummary';
import type { Route } from '../routes/types';
import type { ProgressProfile } from '../sessions/types';

/** A route as the phone sends it to the watch. */
export interface WatchRoute {
  route: Route;
  /** Null until a session has finished the route's current path. */
  bestProgressProfile: ProgressProfile | null;
}

export type WatchRouteSummary = Pick<
  RouteSummary,
  'id' | 'name' | 'totalDistanceM' | 'outline'
>;
