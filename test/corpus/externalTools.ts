import { execFileSync, spawnSync } from 'node:child_process';
import { GPX_SCHEMA_PATH } from './corpus';
import { parseTable } from './parseTable';

/** What xmllint reports for valid standard input. */
export const VALID_SCHEMA_REPORT = '- validates';

export function validateSchema(gpxText: string) {
  const { error, stderr } = spawnSync(
    'xmllint',
    ['--nonet', '--noout', '--schema', GPX_SCHEMA_PATH, '-'],
    { input: gpxText, encoding: 'utf8' },
  );
  if (error) {
    throw error;
  }
  return stderr.trim();
}

/** The track points that gpsbabel reads. An absent value is null. */
export function readTrackWithGpsbabel(gpxText: string) {
  const csvText = execFileSync(
    'gpsbabel',
    ['-t', '-i', 'gpx', '-f', '-', '-o', 'unicsv,prec=7,utc=0', '-F', '-'],
    { input: gpxText, encoding: 'utf8' },
  );
  return parseTable(csvText, ',').map(row => ({
    lat: parseNumber(row.Latitude),
    lng: parseNumber(row.Longitude),
    elevationM: parseNumber(row.Altitude),
    hr: parseNumber(row.Heartrate),
    t: new Date(`${row.Date} ${row.Time} UTC`).toISOString(),
  }));
}

function parseNumber(cell: string | undefined) {
  return cell ? Number(cell) : null;
}
