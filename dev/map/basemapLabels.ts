import type { VectorTileFeature } from '@mapbox/vector-tile';
import L from 'leaflet';
import type { MapPoint } from '../../src/domain/geometry/mercator';

export const LABEL_FONT_SIZE = 9;
const CHARACTER_WIDTH = 0.6 * LABEL_FONT_SIZE;
const LABEL_MARGIN = 16;
const MIN_ZOOM_BY_LAYER = { place_label: 13, poi_label: 16, road_label: 16 };
const MAX_NAME_LENGTH = 24;

/** `x` and `y` count source tiles from the north-west corner of the world. */
export interface BasemapLabel extends MapPoint {
  name: string;
  angleRad: number;
  minZoom: number;
}

export function readLabels(
  listFeatures: (layerName: string) => VectorTileFeature[],
  tile: MapPoint,
): BasemapLabel[] {
  return Object.entries(MIN_ZOOM_BY_LAYER)
    .flatMap(([layerName, minZoom]) =>
      listFeatures(layerName).map(feature => {
        // A street's name goes on its middle segment. A point is a segment of length 0.
        const [line] = feature.loadGeometry();
        const endIndex = Math.floor(line.length / 2);
        const from = line[Math.max(0, endIndex - 1)];
        const to = line[endIndex];
        return {
          name: String(feature.properties.name ?? ''),
          x: tile.x + (from.x + to.x) / 2 / feature.extent,
          y: tile.y + (from.y + to.y) / 2 / feature.extent,
          angleRad:
            from === to ? 0 : Math.atan((to.y - from.y) / (to.x - from.x)),
          minZoom,
        };
      }),
    )
    .filter(({ name }) => name !== '' && name.length <= MAX_NAME_LENGTH);
}

/** The labels that fit at `zoom` without overlapping, where a source tile is `tileSize` wide. */
export function selectLabels(
  labels: BasemapLabel[],
  zoom: number,
  tileSize: number,
): BasemapLabel[] {
  const candidates = labels
    .filter(label => label.minZoom <= zoom)
    .sort((first, second) => first.minZoom - second.minZoom);
  const selection: { label: BasemapLabel; bounds: L.Bounds }[] = [];
  for (const label of candidates) {
    const bounds = computeLabelBounds(label, tileSize);
    if (!selection.some(selected => selected.bounds.intersects(bounds))) {
      selection.push({ label, bounds });
    }
  }
  return selection.map(({ label }) => label);
}

function computeLabelBounds(
  { x, y, name, angleRad }: BasemapLabel,
  tileSize: number,
): L.Bounds {
  const center = L.point(x, y).multiplyBy(tileSize);
  const halfSize = L.point(Math.cos(angleRad), Math.abs(Math.sin(angleRad)))
    .multiplyBy((name.length * CHARACTER_WIDTH) / 2)
    .add([LABEL_MARGIN, LABEL_MARGIN]);
  return L.bounds(center.subtract(halfSize), center.add(halfSize));
}
