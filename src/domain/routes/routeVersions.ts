import { computeRouteDistanceM, getPathLine } from './routePath';
import { normalizeTags } from './tags';
import type {
  DraftPoint,
  Route,
  RouteDraft,
  RouteGeometry,
  RoutePoint,
} from './types';

type RouteContent = Pick<
  Route,
  'name' | 'tags' | 'points' | 'loop' | 'totalDistanceM'
>;

export function buildRoute(
  draft: RouteDraft,
  id: string,
  nowMs: number,
): Route {
  const createdAt = new Date(nowMs).toISOString();
  return {
    id,
    ...normalizeDraft(draft),
    createdAt,
    updatedAt: createdAt,
    syncedToWatchAt: null,
  };
}

/** `updatedAt` increases even when the clock was set back. */
export function buildNextVersion(
  route: Route,
  draft: RouteDraft,
  nowMs: number,
): Route {
  const updatedAtMs = Math.max(nowMs, Date.parse(route.updatedAt) + 1);
  return {
    ...route,
    ...normalizeDraft(draft),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

/** True when saving either draft would store the same content. */
export function areDraftsEqual(first: RouteDraft, second: RouteDraft): boolean {
  return (
    JSON.stringify(normalizeDraft(first)) ===
    JSON.stringify(normalizeDraft(second))
  );
}

/** Equal for two routes exactly when their paths have the same positions in the same order. */
export function getPathKey(route: RouteGeometry): string {
  return getPathLine(route)
    .map(({ lat, lng }) => `${lat.toFixed(7)},${lng.toFixed(7)}`)
    .join(' ');
}

function normalizeDraft(draft: RouteDraft): RouteContent {
  return {
    name: draft.name.trim(),
    tags: normalizeTags(draft.tags),
    points: draft.points.map(normalizePoint),
    loop: draft.loop,
    totalDistanceM: computeRouteDistanceM(draft),
  };
}

function normalizePoint(point: DraftPoint, order: number): RoutePoint {
  return {
    id: point.id,
    order,
    kind: point.kind,
    lat: point.lat,
    lng: point.lng,
    emoji: point.kind === 'marker' ? point.emoji : null,
    label: point.label?.trim() || null,
    elevationM: point.elevationM,
  };
}
