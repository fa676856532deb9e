import { getPathLine, isMarker } from '../routes/routePath';
import type { Route } from '../routes/types';
import { DOCUMENT_END, formatDocumentStart, formatPoint } from './gpxElements';
import { formatRouteExtension, ROUTE_NAMESPACE } from './routeExtension';

/** The path is a `trk`, which tools follow as drawn. They may recalculate a `rte` along roads. */
export function writeRouteGpx(route: Route): string {
  return [
    formatDocumentStart({
      name: route.name,
      timestamp: route.updatedAt,
      markers: route.points.filter(isMarker),
      extensionNamespace: ROUTE_NAMESPACE,
    }),
    formatRouteExtension(route),
    '<trkseg>\n',
    ...getPathLine(route).map(
      point => `${formatPoint('trkpt', point, point.label)}\n`,
    ),
    '</trkseg>\n',
    DOCUMENT_END,
  ].join('');
}
