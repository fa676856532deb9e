import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { readLabels, type BasemapLabel } from './basemapLabels';

/** The tiles are OpenStreetMap data under the ODbL. */
const urlsByPath = import.meta.glob<string>(
  '../../node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco/*.mvt',
  { eager: true, exhaustive: true, import: 'default', query: '?url' },
);

export const SOURCE_ZOOM = 15;

/** The tile layer of each shape, and a pattern for its features' `class` property. */
const SHAPE_SOURCES = {
  park: ['landuse', /park|grass|wood|pitch/],
  water: ['water', /.*/],
  building: ['building', /.*/],
  hillShadow: ['hillshade', /shadow/],
  contour: ['contour', /.*/],
  path: ['road', /path|track|pedestrian/],
  street: ['road', /street|service|link/],
  mainRoad: ['road', /primary|secondary|tertiary/],
} as const;
export type ShapeName = keyof typeof SHAPE_SOURCES;

export interface SourceTile {
  x: number;
  y: number;
  /** Coordinates run from 0 to 1 across the tile. */
  shapes: Record<string, Path2D>;
  labels: BasemapLabel[];
}

let pendingTiles: Promise<SourceTile[]> | undefined;

export function loadSourceTiles(): Promise<SourceTile[]> {
  pendingTiles ??= Promise.all(Object.keys(urlsByPath).map(loadSourceTile));
  return pendingTiles;
}

async function loadSourceTile(path: string): Promise<SourceTile> {
  const [x, y] = path.split(/[-.]/).slice(-3, -1).map(Number);
  const response = await fetch(urlsByPath[path]);
  const { layers } = new VectorTile(
    new PbfReader(await response.arrayBuffer()),
  );

  function listFeatures(layerName: string): VectorTileFeature[] {
    const layer = layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index),
    );
  }

  const shapes: SourceTile['shapes'] = {};
  for (const [name, [layerName, pattern]] of Object.entries(SHAPE_SOURCES)) {
    shapes[name] = createShape(
      listFeatures(layerName).filter(({ properties }) =>
        pattern.test(String(properties.class)),
      ),
    );
  }
  return { x, y, shapes, labels: readLabels(listFeatures, { x, y }) };
}

function createShape(features: VectorTileFeature[]): Path2D {
  const shape = new Path2D();
  for (const feature of features) {
    const { extent } = feature;
    for (const [start, ...vertices] of feature.loadGeometry()) {
      shape.moveTo(start.x / extent, start.y / extent);
      vertices.forEach(({ x, y }) => shape.lineTo(x / extent, y / extent));
    }
  }
  return shape;
}
