import { z } from 'zod';
import { computeDistanceM } from '../geometry/distance';
import type { LatLng } from '../geometry/types';
import type { ExactSource, PointContent } from '../routeConversion/types';
import { getPathLine, isMarker } from '../routes/routePath';
import {
  MAX_POINT_LABEL_LENGTH,
  MAX_ROUTE_POINT_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MIN_ROUTE_POINT_COUNT,
  ROUTE_POINT_KINDS,
  type RouteDraft,
} from '../routes/types';
import { truncateText } from '../text/unicodeText';
import { escapeXml, getMarkerName } from './gpxElements';
import type { GpxDocument } from './types';

export const ROUTE_NAMESPACE = { prefix: 'waylark', uri: 'urn:waylark:gpx:1' };

/** Larger than the error of coordinates with 7 decimals. */
const MAX_ROUNDING_ERROR_M = 0.05;

/** Holds what standard GPX cannot: kinds, the order of markers, tags and unrounded numbers. */
export function formatRouteExtension({
  loop,
  tags,
  points,
}: RouteDraft): string {
  return [
    `<extensions><waylark:plannedRoute loop="${loop}">`,
    ...tags.map(name => formatEmptyElement('routeTag', { name })),
    ...points.map(({ kind, lat, lng, elevationM, emoji, label }) =>
      formatEmptyElement('routePoint', {
        kind,
        lat,
        lng,
        elevationM,
        emoji,
        label,
      }),
    ),
    '</waylark:plannedRoute></extensions>\n',
  ].join('\n');
}

function formatEmptyElement(
  localName: string,
  attributes: Record<string, string | number | null>,
): string {
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`);
  return `<waylark:${localName} ${attributeTexts.join(' ')}/>`;
}

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z.string().transform(text => truncateText(text, maxLength));
}

const pointSchema: z.ZodType<PointContent> = z
  .object({
    kind: z.enum(ROUTE_POINT_KINDS),
    lat: z.coerce.number().min(-90).max(90),
    lng: z.coerce.number().min(-180).max(180),
    elevationM: z.coerce.number().nullable().default(null),
    emoji: z.string().nullable().default(null),
    label: createTextSchema(MAX_POINT_LABEL_LENGTH).nullable().default(null),
  })
  .refine(({ kind, emoji }) => kind !== 'marker' || Boolean(emoji));

const extensionSchema = z.object({
  attributes: z.object({ loop: z.stringbool() }),
  tags: z
    .array(z.object({ name: createTextSchema(MAX_TAG_LENGTH) }))
    .max(MAX_TAG_COUNT),
  points: z
    .array(pointSchema)
    .min(MIN_ROUTE_POINT_COUNT)
    .max(MAX_ROUTE_POINT_COUNT),
});

/**
 * Returns null without a valid extension, and also when another tool edited the standard
 * elements and kept the extension, which is then out of date.
 */
export function parseRouteExtension(document: GpxDocument): ExactSource | null {
  const { data } = extensionSchema.safeParse(document.routeExtension);
  if (data === undefined) {
    return null;
  }
  const source: ExactSource = {
    type: 'exact',
    name: document.name,
    loop: data.attributes.loop,
    tags: data.tags.map(tag => tag.name),
    points: data.points,
  };
  return matchesStandardElements(source, document) ? source : null;
}

function matchesStandardElements(
  source: ExactSource,
  { trackSegments, waypoints }: GpxDocument,
): boolean {
  const markers = source.points.filter(isMarker);
  return (
    trackSegments.length === 1 &&
    arePositionsEqual(getPathLine(source), trackSegments[0].points) &&
    arePositionsEqual(markers, waypoints) &&
    markers.every(
      (marker, index) => getMarkerName(marker).trim() === waypoints[index].name,
    )
  );
}

function arePositionsEqual(
  first: readonly LatLng[],
  second: readonly LatLng[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      (position, index) =>
        computeDistanceM(position, second[index]) <= MAX_ROUNDING_ERROR_M,
    )
  );
}
