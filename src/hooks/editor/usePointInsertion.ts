import { useState } from 'react';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import { upsertPoint } from '../../domain/routes/routeEditing';
import type { DraftPoint, RoutePointKind } from '../../domain/routes/types';
import { usePointActions } from './usePointActions';

type NewPoint = LatLng & Partial<Pick<DraftPoint, 'emoji' | 'label'>>;

export interface PointInsertion {
  kind: RoutePointKind;
  setKind: (kind: RoutePointKind) => void;
  /** The point that the next one follows, while the user is inserting. Otherwise null. */
  precedingPointId: string | null;
  startInsertion: (precedingPointId: string) => void;
  stopInsertion: () => void;
  addPoint: (point: NewPoint) => void;
}

/** Adds points of the chosen kind. A marker goes to `onNewMarker`, since it needs an emoji first. */
export function usePointInsertion(
  onNewMarker: (point: DraftPoint, insertionIndex: number) => void,
): PointInsertion {
  const { createId } = useRuntime();
  const points = useRouteDraft(state => state.geometry.points);
  const commitEdit = useRouteDraft(state => state.commitEdit);
  const { checkPointCapacity } = usePointActions();
  const [kind, setKind] = useState<RoutePointKind>('checkpoint');
  // Anchored to the following point, which stays in the route when an inserted point is undone.
  const [anchor, setAnchor] = useState<{ nextPointId?: string } | null>(null);
  const anchorIndex = points.findIndex(({ id }) => id === anchor?.nextPointId);
  const insertionIndex = anchorIndex === -1 ? points.length : anchorIndex;

  function addPoint({ lat, lng, emoji = null, label = null }: NewPoint): void {
    if (!checkPointCapacity()) {
      return;
    }
    const point = { id: createId(), kind, lat, lng, label, elevationM: null };
    if (kind === 'marker') {
      onNewMarker({ ...point, emoji }, insertionIndex);
    } else {
      commitEdit(route =>
        upsertPoint(route, { ...point, emoji: null }, insertionIndex),
      );
    }
  }

  function startInsertion(precedingPointId: string): void {
    const index = points.findIndex(({ id }) => id === precedingPointId);
    setAnchor({ nextPointId: points.at(index + 1)?.id });
  }

  return {
    kind,
    setKind,
    precedingPointId:
      anchor && insertionIndex > 0 ? points[insertionIndex - 1].id : null,
    startInsertion,
    stopInsertion: () => setAnchor(null),
    addPoint,
  };
}
