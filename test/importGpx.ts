import { GpxReader } from '../src/domain/gpx/GpxReader';
import { buildGpxRouteSource } from '../src/domain/gpx/gpxRouteSource';
import type { GpxDocument } from '../src/domain/gpx/types';
import { convertRouteSource } from '../src/domain/routeConversion/convertRouteSource';
import {
  buildRouteDrafts,
  suggestRouteName,
} from '../src/domain/routeConversion/routeNames';
import { createSequentialId } from './factories/ids';
import { runAllSteps } from './runAllSteps';

export function parseGpx(text: string) {
  const reader = new GpxReader();
  reader.readChunk(text);
  return reader.finishDocument();
}

/** The drafts that the import screen saves when the user changes nothing. */
export function buildDefaultDrafts(
  document: GpxDocument,
  fallbackName = 'file',
) {
  const source = buildGpxRouteSource(document);
  return buildRouteDrafts(
    runAllSteps(convertRouteSource(source, createSequentialId)),
    suggestRouteName(source, fallbackName),
  );
}

export function importGpx(text: string) {
  return buildDefaultDrafts(parseGpx(text));
}
