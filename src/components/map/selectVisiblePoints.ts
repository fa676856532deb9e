import {
  selectIsolatedPositions,
  selectSpacedPositions,
  thinPositions,
  type MapViewport,
} from '../../domain/geometry/mapViewport';
import type { DraftPoint, RoutePointKind } from '../../domain/routes/types';

/** A few checkpoints or markers are always drawn. Hundreds of view markers stutter on Android. */
const THINNING_BY_KIND = {
  waypoint: { maxUnthinnedCount: 0, cellSize: 20 },
  checkpoint: { maxUnthinnedCount: 40, cellSize: 64 },
  marker: { maxUnthinnedCount: 6, cellSize: 64 },
};
const LABEL_CLEARANCE = { width: 170, height: 64 };
const NUMBERING = { maxUnthinnedCount: 6, minDistance: 56 };

export function selectVisiblePoints(
  points: readonly DraftPoint[],
  kinds: readonly RoutePointKind[],
  viewport: MapViewport,
): Set<DraftPoint> {
  return new Set(
    kinds.flatMap(kind => {
      const { maxUnthinnedCount, cellSize } = THINNING_BY_KIND[kind];
      const kindPoints = points.filter(point => point.kind === kind);
      return kindPoints.length > maxUnthinnedCount
        ? thinPositions(kindPoints, viewport, cellSize)
        : kindPoints;
    }),
  );
}

/** The markers with room for a label. The others show only their emoji. */
export function selectLabelledMarkers(
  visiblePoints: Set<DraftPoint>,
  viewport: MapViewport,
): Set<DraftPoint> {
  const markers = [...visiblePoints].filter(point => point.kind === 'marker');
  return new Set(selectIsolatedPositions(markers, viewport, LABEL_CLEARANCE));
}

/** The checkpoints that are drawn as dots, because their numbered discs would hide the line. */
export function selectCrowdedCheckpoints(
  visiblePoints: Set<DraftPoint>,
  pathEnds: readonly DraftPoint[],
  viewport: MapViewport,
): DraftPoint[] {
  const checkpoints = [...visiblePoints].filter(
    point => point.kind === 'checkpoint',
  );
  if (checkpoints.length <= NUMBERING.maxUnthinnedCount) {
    return [];
  }
  const spacedPoints = selectSpacedPositions(
    [...pathEnds, ...checkpoints],
    viewport,
    NUMBERING.minDistance,
  );
  return checkpoints.filter(
    point => !pathEnds.includes(point) && !spacedPoints.includes(point),
  );
}
