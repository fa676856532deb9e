import L from 'leaflet';
import { fontFamilies } from '../../src/styles/typography';
import { loadSourceTiles, SOURCE_ZOOM, type SourceTile } from './basemapData';
import {
  LABEL_FONT_SIZE,
  selectLabels,
  type BasemapLabel,
} from './basemapLabels';
import type { BasemapStyle } from './basemapStyle';

const TILE_SIZE = 256;
/** Leaflet enlarges a tile by up to this factor between two integer zoom levels. */
const MAX_TILE_STRETCH = 1.5;

/** Draws the sample vector tiles on canvas tiles. Outside them the map stays blank. */
export class BasemapLayer extends L.GridLayer {
  constructor(private readonly style: BasemapStyle) {
    super({ minZoom: 11 });
  }

  protected override createTile(
    coords: L.Coords,
    onDone: L.DoneCallback,
  ): HTMLElement {
    const canvas = document.createElement('canvas');
    void loadSourceTiles().then(sourceTiles => {
      drawTile(canvas, coords, sourceTiles, this.style);
      onDone(undefined, canvas);
    });
    return canvas;
  }
}

function getSourceTileSize(zoom: number): number {
  return TILE_SIZE * 2 ** (zoom - SOURCE_ZOOM);
}

function getTileBounds(
  { x, y }: { x: number; y: number },
  size: number,
): L.Bounds {
  return L.bounds([x * size, y * size], [(x + 1) * size, (y + 1) * size]);
}

function drawTile(
  canvas: HTMLCanvasElement,
  coords: L.Coords,
  sourceTiles: SourceTile[],
  style: BasemapStyle,
): void {
  const sourceSize = getSourceTileSize(coords.z);
  const visibleTiles = sourceTiles.filter(tile =>
    getTileBounds(tile, sourceSize).overlaps(getTileBounds(coords, TILE_SIZE)),
  );
  const context = canvas.getContext('2d');
  if (context === null || visibleTiles.length === 0) {
    return;
  }
  canvas.width = Math.round(TILE_SIZE * devicePixelRatio * MAX_TILE_STRETCH);
  canvas.height = canvas.width;
  const getTransform = ({ x, y }: SourceTile | BasemapLabel): DOMMatrix =>
    new DOMMatrix()
      .scale(canvas.width / TILE_SIZE)
      .translate(
        x * sourceSize - coords.x * TILE_SIZE,
        y * sourceSize - coords.y * TILE_SIZE,
      );

  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const tile of visibleTiles) {
    context.setTransform(getTransform(tile).scale(sourceSize));
    drawShapes(context, tile, coords.z, style);
  }
  const labels = sourceTiles.flatMap(tile => tile.labels);
  for (const label of selectLabels(labels, coords.z, sourceSize)) {
    context.setTransform(getTransform(label));
    drawLabel(context, label, style);
  }
}

function drawShapes(
  context: CanvasRenderingContext2D,
  { shapes }: SourceTile,
  zoom: number,
  style: BasemapStyle,
): void {
  // Lines grow more slowly than the map, as on a real basemap.
  const widthScale = 1.5 ** (zoom - 16) / getSourceTileSize(zoom);
  context.fillStyle = style.landColor;
  context.fillRect(0, 0, 1, 1);
  for (const { shapeName, color, width, isDashed } of style.shapes) {
    if (width === undefined) {
      context.fillStyle = color;
      context.fill(shapes[shapeName]);
    } else {
      context.strokeStyle = color;
      context.lineWidth = width * widthScale;
      context.setLineDash(isDashed ? [2.5 * widthScale] : []);
      context.stroke(shapes[shapeName]);
    }
  }
}

function drawLabel(
  context: CanvasRenderingContext2D,
  { name, angleRad }: BasemapLabel,
  style: BasemapStyle,
): void {
  context.rotate(angleRad);
  context.font = `${LABEL_FONT_SIZE}px ${fontFamilies.regular}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 2;
  context.strokeStyle = style.landColor;
  context.strokeText(name, 0, 0);
  context.fillStyle = style.labelColor;
  context.fillText(name, 0, 0);
}
