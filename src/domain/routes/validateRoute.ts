import { countCodePoints } from '../text/unicodeText';
import { isPathPoint } from './routePath';
import {
  MAX_ROUTE_NAME_LENGTH,
  MAX_ROUTE_POINT_COUNT,
  MIN_ROUTE_POINT_COUNT,
  type RouteDraft,
} from './types';

export type RouteViolation =
  | 'tooFewPoints'
  | 'tooManyPoints'
  | 'missingPathPoint'
  | 'missingMarkerEmoji'
  | 'missingName'
  | 'nameTooLong';

/** Returns the first rule that blocks saving, or null for a valid draft. */
export function findRouteViolation({
  name,
  points,
}: RouteDraft): RouteViolation | null {
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    return 'tooFewPoints';
  }
  if (points.length > MAX_ROUTE_POINT_COUNT) {
    return 'tooManyPoints';
  }
  if (!points.some(isPathPoint)) {
    return 'missingPathPoint';
  }
  if (points.some(point => point.kind === 'marker' && !point.emoji)) {
    return 'missingMarkerEmoji';
  }
  const nameLength = countCodePoints(name.trim());
  if (nameLength === 0) {
    return 'missingName';
  }
  return nameLength > MAX_ROUTE_NAME_LENGTH ? 'nameTooLong' : null;
}
