import type { TFunction } from 'i18next';
import { findNearestProjection } from '../../domain/guidance/pathProjection';
import type { PlannedPoint } from '../../domain/guidance/types';
import type { PointRole } from '../../domain/routes/pointRoles';
import type { DraftPoint } from '../../domain/routes/types';
import { joinDetails } from '../../i18n/joinDetails';
import type { QuantityFormatter } from '../../i18n/quantityFormatter';

export interface ListedPoint {
  point: DraftPoint;
  role: PointRole;
  path: readonly PlannedPoint[];
}

/** The line under a point's title: "Checkpoint · 0.53 km", "Marker · near 1.62 km". */
export function describePoint(
  t: TFunction,
  { formatDistance }: QuantityFormatter,
  { point, role, path }: ListedPoint,
): string {
  const isTitledByKind = point.label === null && role.type === point.kind;
  const details: string[] = isTitledByKind
    ? []
    : [t(`editor.kinds.${point.kind}`)];
  const isMarker = point.kind === 'marker';
  const location = isMarker
    ? findNearestProjection(path, point)
    : path.find(pathPoint => pathPoint.point === point);

  if (location) {
    const distance = formatDistance(location.pathDistanceM).text;
    details.push(
      isMarker ? t('editor.list.nearDistance', { distance }) : distance,
    );
  }
  return joinDetails(...details);
}
