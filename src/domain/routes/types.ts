import type { LatLng } from '../geometry/types';

export const MIN_ROUTE_POINT_COUNT = 2;
export const MAX_ROUTE_POINT_COUNT = 500;
export const MAX_TAG_COUNT = 20;

/** Text limits count Unicode code points. */
export const MAX_ROUTE_NAME_LENGTH = 60;
export const MAX_POINT_LABEL_LENGTH = 30;
export const MAX_TAG_LENGTH = 24;

export const ROUTE_POINT_KINDS = ['checkpoint', 'waypoint', 'marker'] as const;
export type RoutePointKind = (typeof ROUTE_POINT_KINDS)[number];

export interface RoutePoint extends LatLng {
  id: string;
  /** Equals the point's index in `Route.points`. */
  order: number;
  kind: RoutePointKind;
  emoji: string | null;
  label: string | null;
  /** Null unless the point was imported or recorded. */
  elevationM: number | null;
}

/** Timestamps are ISO 8601 in UTC with milliseconds, so they compare as strings. */
export interface Route {
  id: string;
  name: string;
  tags: string[];
  points: RoutePoint[];
  loop: boolean;
  totalDistanceM: number;
  createdAt: string;
  updatedAt: string;
  syncedToWatchAt: string | null;
}

/** `order` is assigned on save, so that reordering a draft changes no point object. */
export type DraftPoint = Omit<RoutePoint, 'order'>;

/** The fields that determine a route's line. Both `Route` and `RouteDraft` satisfy it. */
export interface RouteGeometry {
  points: readonly DraftPoint[];
  loop: boolean;
}

/** The editable fields of a route. */
export interface RouteDraft extends RouteGeometry {
  name: string;
  tags: readonly string[];
}
