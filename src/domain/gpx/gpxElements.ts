import { wrapAngleDeg } from '../geometry/angles';
import type { LatLng } from '../geometry/types';
import type { PointContent } from '../routeConversion/types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const COORDINATE_DECIMAL_COUNT = 7;
const ANTIMERIDIAN_TEXT = (180).toFixed(COORDINATE_DECIMAL_COUNT);

/** Control characters, unpaired surrogates and the two noncharacters that XML forbids. */
const UNWRITABLE_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** For element content and double-quoted attributes. */
export function escapeXml(text: string): string {
  return text
    .replace(UNWRITABLE_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;');
}

interface DocumentHeader {
  name: string;
  timestamp: string;
  markers: readonly PointContent[];
  extensionNamespace: { prefix: string; uri: string };
}

/** Everything up to and including the name of the document's one `trk`. */
export function formatDocumentStart({
  name,
  timestamp,
  markers,
  extensionNamespace: { prefix, uri },
}: DocumentHeader): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Waylark" xmlns="${GPX_NAMESPACE}"`,
    `  xmlns:${prefix}="${uri}"`,
    '  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
    `  xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">`,
    `<metadata>${formatName(name)}<time>${timestamp}</time></metadata>`,
    ...markers.map(marker => formatPoint('wpt', marker, getMarkerName(marker))),
    `<trk>${formatName(name)}\n`,
  ].join('\n');
}

export const DOCUMENT_END = '</trk>\n</gpx>\n';

export function getMarkerName({ emoji, label }: PointContent): string {
  return [emoji, label].filter(Boolean).join(' ');
}

export function formatPoint(
  elementName: 'wpt' | 'trkpt',
  point: PointContent,
  name: string | null,
): string {
  const children = formatElevation(point.elevationM) + formatName(name);
  return `<${elementName} ${formatPosition(point)}>${children}</${elementName}>`;
}

/** The schema allows no exponent, and longitudes from -180 up to but not including 180. */
export function formatPosition({ lat, lng }: LatLng): string {
  const latText = lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lngText = wrapAngleDeg(lng).toFixed(COORDINATE_DECIMAL_COUNT);
  const sign = lngText === ANTIMERIDIAN_TEXT ? '-' : '';
  return `lat="${latText}" lon="${sign}${lngText}"`;
}

export function formatElevation(elevationM: number | null): string {
  return elevationM === null ? '' : `<ele>${elevationM.toFixed(1)}</ele>`;
}

function formatName(name: string | null): string {
  return name === null ? '' : `<name>${escapeXml(name)}</name>`;
}
