import simplify from 'simplify-js';
import { computePlanarOffset } from '../geometry/positions';
import { getPathLine } from './routePath';
import type { RouteGeometry } from './types';

export const OUTLINE_SIZE = 100;
const OUTLINE_TOLERANCE = 0.8;

/** Integer coordinates from 0 to `OUTLINE_SIZE`, with `y` increasing southward. */
export type RouteOutline = { x: number; y: number }[];

/** Centers the path in a square, in true proportion and with north up. */
export function computeRouteOutline(route: RouteGeometry): RouteOutline {
  const line = getPathLine(route);
  const offsets = line.map(position => computePlanarOffset(line[0], position));
  const east = computeExtent(offsets.map(offset => offset.eastM));
  const north = computeExtent(offsets.map(offset => offset.northM));
  const spanM = Math.max(east.spanM, north.spanM);
  const scale = spanM === 0 ? 0 : OUTLINE_SIZE / spanM;

  const vertices = offsets.map(({ eastM, northM }) => ({
    x: Math.round(OUTLINE_SIZE / 2 + (eastM - east.centerM) * scale),
    y: Math.round(OUTLINE_SIZE / 2 - (northM - north.centerM) * scale),
  }));
  return simplify(vertices, OUTLINE_TOLERANCE);
}

function computeExtent(valuesM: number[]): { centerM: number; spanM: number } {
  const minM = Math.min(...valuesM);
  const maxM = Math.max(...valuesM);
  return { centerM: (minM + maxM) / 2, spanM: maxM - minM };
}
