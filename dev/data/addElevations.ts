import { computeElevationM } from '../simulation/terrain';
import type { RouteTemplate } from './DataSetWriter';

export function addElevations(template: RouteTemplate): RouteTemplate {
  const points = template.points.map(point => ({
    ...point,
    elevationM: Math.round(computeElevationM(point)),
  }));
  return { ...template, points };
}
