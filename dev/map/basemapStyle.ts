import type { MapLayer } from '../../src/services/MapRenderer';
import type { Theme } from '../../src/styles/theme';
import type { ShapeName } from './basemapData';

/** A shape is stroked when it has a `width`, in points at zoom 16, and filled otherwise. */
interface ShapeStyle {
  shapeName: ShapeName;
  color: string;
  width?: number;
  isDashed?: boolean;
}

export interface BasemapStyle {
  /** From the bottom up. */
  shapes: ShapeStyle[];
  landColor: string;
  labelColor: string;
}

const LIGHT_DETAILS = { building: '#E5E9E8', path: '#9DBD9C' };
const DARK_DETAILS = { building: '#1E252A', path: '#3A5A4E' };
/** The preview has no imagery, so the satellite layer is the same map in aerial colors. */
const AERIAL_COLORS = {
  mapLand: '#5C5F58',
  mapPark: '#35502F',
  mapWater: '#23414B',
  mapRoad: '#3F4244',
  building: '#85837C',
  path: '#9A9474',
  mutedText: '#FFFFFF',
};
const TERRAIN_SHAPES: ShapeStyle[] = [
  { shapeName: 'hillShadow', color: '#00000012' },
  { shapeName: 'contour', color: '#8A7A5566', width: 0.7 },
];

export function createBasemapStyle(
  theme: Theme,
  layer: MapLayer,
): BasemapStyle {
  const details = theme.isDark ? DARK_DETAILS : LIGHT_DETAILS;
  const colors =
    layer === 'satellite' ? AERIAL_COLORS : { ...theme.colors, ...details };
  return {
    landColor: colors.mapLand,
    labelColor: colors.mutedText,
    shapes: [
      { shapeName: 'park', color: colors.mapPark },
      { shapeName: 'water', color: colors.mapWater },
      { shapeName: 'building', color: colors.building },
      ...(layer === 'terrain' ? TERRAIN_SHAPES : []),
      { shapeName: 'path', color: colors.path, width: 0.9, isDashed: true },
      { shapeName: 'street', color: colors.mapRoad, width: 3.5 },
      { shapeName: 'mainRoad', color: colors.mapRoad, width: 7 },
    ],
  };
}
