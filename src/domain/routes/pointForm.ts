import {
  formatCoordinates,
  parseCoordinates,
} from '../geometry/coordinateText';
import { FAVORITE_EMOJIS } from './markerEmojis';
import { relocatePoint } from './routeEditing';
import type { DraftPoint, RoutePointKind } from './types';

/** A point's editable fields, as the user enters them. */
export interface PointForm {
  kind: RoutePointKind;
  /** Always set, so that a point that becomes a marker has an emoji. */
  emoji: string;
  label: string;
  coordinateText: string;
}

export function createPointForm(point: DraftPoint): PointForm {
  return {
    kind: point.kind,
    emoji: point.emoji ?? FAVORITE_EMOJIS[0],
    label: point.label ?? '',
    coordinateText: formatCoordinates(point),
  };
}

/** Applies every field of `form` except the coordinates. */
export function applyPointAppearance(
  point: DraftPoint,
  { kind, emoji, label }: PointForm,
): DraftPoint {
  return {
    ...point,
    kind,
    emoji: kind === 'marker' ? emoji : null,
    label: label.trim() || null,
  };
}

/** Returns null when `form.coordinateText` is not a position. */
export function applyPointForm(
  point: DraftPoint,
  form: PointForm,
): DraftPoint | null {
  const editedPoint = applyPointAppearance(point, form);
  // The text is rounded, so parsing it unedited would move the point.
  if (form.coordinateText.trim() === formatCoordinates(point)) {
    return editedPoint;
  }
  const position = parseCoordinates(form.coordinateText);
  return position && relocatePoint(editedPoint, position);
}
