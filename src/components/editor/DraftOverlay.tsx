import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useRouteDraft } from '../../context/RouteDraftContext';
import type { LatLng } from '../../domain/geometry/types';
import { movePoint, upsertPoint } from '../../domain/routes/routeEditing';
import type { DraftPoint, RouteGeometry } from '../../domain/routes/types';
import { usePointActions } from '../../hooks/editor/usePointActions';
import { RouteLine } from '../map/RouteLine';
import { RoutePins } from '../map/RoutePins';

interface DraftOverlayProps {
  /** Drawn as if it were already in the draft. */
  previewPoint: DraftPoint | null;
  selectedPointId: string | null;
  onPointPress: (pointId: string) => void;
}

export const DraftOverlay = memo(
  ({
    previewPoint,
    selectedPointId,
    onPointPress,
  }: DraftOverlayProps): ReactElement => {
    const geometry = useRouteDraft(state => state.geometry);
    const previewEdit = useRouteDraft(state => state.previewEdit);
    const commitEdit = useRouteDraft(state => state.commitEdit);
    const { deletePoint } = usePointActions();
    const route = useMemo(
      () => (previewPoint ? upsertPoint(geometry, previewPoint) : geometry),
      [geometry, previewPoint],
    );

    const handleDrag = useCallback(
      (pointId: string, position: LatLng) =>
        previewEdit(current => movePoint(current, pointId, position)),
      [previewEdit],
    );
    const handleDragEnd = useCallback(
      (pointId: string, position: LatLng) =>
        commitEdit(current => movePoint(current, pointId, position)),
      [commitEdit],
    );

    return (
      <>
        <LiveRouteLine route={route} />
        <RoutePins
          route={route}
          selectedPointId={selectedPointId}
          onPress={onPointPress}
          onDrag={handleDrag}
          onDragEnd={handleDragEnd}
          onLongPress={deletePoint}
        />
      </>
    );
  },
);

/** The map moves a dragged pin by itself, so only the line subscribes to the drag. */
function LiveRouteLine({ route }: { route: RouteGeometry }): ReactElement {
  const previewGeometry = useRouteDraft(state => state.previewGeometry);
  return <RouteLine route={previewGeometry ?? route} />;
}
