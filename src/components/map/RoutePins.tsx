import type { ReactNode } from 'react';
import { assignPointRoles } from '../../domain/routes/pointRoles';
import {
  ROUTE_POINT_KINDS,
  type RouteGeometry,
  type RoutePointKind,
} from '../../domain/routes/types';
import { RoutePin, type RoutePinHandlers } from './RoutePin';
import {
  selectCrowdedCheckpoints,
  selectLabelledMarkers,
  selectVisiblePoints,
} from './selectVisiblePoints';
import { useMapViewport } from './useMapViewport';

interface RoutePinsProps extends RoutePinHandlers {
  route: RouteGeometry;
  /** The start, the finish and the selected point are drawn whatever their kind. */
  kinds?: readonly RoutePointKind[];
  selectedPointId?: string | null;
}

/** With stable handlers, a change to one point renders only its pin. */
export function RoutePins({
  route,
  kinds = ROUTE_POINT_KINDS,
  selectedPointId,
  ...handlers
}: RoutePinsProps): ReactNode {
  const viewport = useMapViewport();
  const roles = assignPointRoles(route);
  const visiblePoints = selectVisiblePoints(route.points, kinds, viewport);
  const labelledMarkers = selectLabelledMarkers(visiblePoints, viewport);
  const pathEnds = route.points.filter(
    (_, index) =>
      roles[index].type === 'start' || roles[index].type === 'finish',
  );
  // Where waypoints are drawn, a dot always means a waypoint.
  const crowdedCheckpoints = kinds.includes('waypoint')
    ? []
    : selectCrowdedCheckpoints(visiblePoints, pathEnds, viewport);

  return route.points.map((point, index) => {
    const role = roles[index];
    const isSelected = point.id === selectedPointId;
    return (
      (isSelected || pathEnds.includes(point) || visiblePoints.has(point)) && (
        <RoutePin
          key={point.id}
          point={point}
          isSelected={isSelected}
          isLabelVisible={isSelected || labelledMarkers.has(point)}
          isCrowded={crowdedCheckpoints.includes(point)}
          {...role}
          {...handlers}
        />
      )
    );
  });
}
