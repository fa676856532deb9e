import { computeFitRegion } from '../../domain/geometry/cameraFit';
import { projectToMap, unprojectFromMap } from '../../domain/geometry/mercator';
import type { LatLng, MapRegion, MapSize } from '../../domain/geometry/types';
import type { RoutePointKind } from '../../domain/routes/types';

/** How far a marker's pill can extend beyond the margin that every pin gets. */
const PILL_OVERHANG = { side: 48, top: 28 };

/** The closest region that shows `positions` and the pills of the markers among them. */
export function computePinFitRegion(
  positions: readonly (LatLng & { kind?: RoutePointKind })[],
  size: MapSize,
): MapRegion {
  const region = computeFitRegion(positions, size);
  const pillCorners = positions
    .filter(({ kind }) => kind === 'marker')
    .flatMap(marker => computePillCorners(marker, region.zoom));
  return pillCorners.length === 0
    ? region
    : computeFitRegion([...positions, ...pillCorners], size);
}

function computePillCorners(marker: LatLng, zoom: number): LatLng[] {
  const { x, y } = projectToMap(marker, zoom);
  return [-PILL_OVERHANG.side, PILL_OVERHANG.side].map(xOffset =>
    unprojectFromMap({ x: x + xOffset, y: y - PILL_OVERHANG.top }, zoom),
  );
}
