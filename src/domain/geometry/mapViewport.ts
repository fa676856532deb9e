import { projectToMap, unwrapPosition, type MapPoint } from './mercator';
import type { LatLng, MapRegion, MapSize } from './types';

/** The part of the map that gets markers: a square that covers the screen with a margin. */
export interface MapViewport {
  /** An integer, so that a small zoom change keeps the same markers. */
  zoom: number;
  centerLng: number;
  center: MapPoint;
  halfSize: number;
}

/** Padding moves the camera's center off the screen's center, so half a screen is not enough. */
const HALF_SIZE_IN_SCREENS = 0.75;

export function computeViewport(region: MapRegion, size: MapSize): MapViewport {
  const zoom = Math.round(region.zoom);
  const screenSize =
    Math.max(size.width, size.height) * 2 ** (zoom - region.zoom);
  return {
    zoom,
    centerLng: region.lng,
    center: projectToMap(region, zoom),
    halfSize: screenSize * HALF_SIZE_IN_SCREENS,
  };
}

export function isInViewport(
  { x, y }: MapPoint,
  { center, halfSize }: MapViewport,
): boolean {
  return (
    Math.abs(x - center.x) <= halfSize && Math.abs(y - center.y) <= halfSize
  );
}

/**
 * Keeps the first of `positions` in each grid cell of the viewport. The grid is fixed to the
 * world, so panning or moving one position leaves the choice in every other cell unchanged.
 */
export function thinPositions<Position extends LatLng>(
  positions: readonly Position[],
  viewport: MapViewport,
  cellSize: number,
): Position[] {
  const positionsByCell = new Map<string, Position>();
  for (const position of positions) {
    const point = projectToViewport(position, viewport);
    const cellKey = `${Math.floor(point.x / cellSize)},${Math.floor(point.y / cellSize)}`;
    if (isInViewport(point, viewport) && !positionsByCell.has(cellKey)) {
      positionsByCell.set(cellKey, position);
    }
  }
  return [...positionsByCell.values()];
}

/** Keeps those of `positions` that have no other within `clearance` on screen. */
export function selectIsolatedPositions<Position extends LatLng>(
  positions: readonly Position[],
  viewport: MapViewport,
  clearance: MapSize,
): Position[] {
  const points = positions.map(position =>
    projectToViewport(position, viewport),
  );
  const areNeighbors = (first: MapPoint, second: MapPoint): boolean =>
    first !== second &&
    Math.abs(first.x - second.x) < clearance.width &&
    Math.abs(first.y - second.y) < clearance.height;
  return positions.filter(
    (_, index) => !points.some(point => areNeighbors(point, points[index])),
  );
}

/** Keeps each of `positions` that is at least `minDistance` on screen from those kept before it. */
export function selectSpacedPositions<Position extends LatLng>(
  positions: readonly Position[],
  viewport: MapViewport,
  minDistance: number,
): Position[] {
  const pointsByPosition = new Map<Position, MapPoint>();
  for (const position of positions) {
    const point = projectToViewport(position, viewport);
    const hasClearance = [...pointsByPosition.values()].every(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= minDistance,
    );
    if (hasClearance) {
      pointsByPosition.set(position, point);
    }
  }
  return [...pointsByPosition.keys()];
}

function projectToViewport(
  position: LatLng,
  { centerLng, zoom }: MapViewport,
): MapPoint {
  return projectToMap(unwrapPosition(position, centerLng), zoom);
}
