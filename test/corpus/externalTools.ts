import { execFileSync, spawnSync } from 'node:child_process';
import { GPX_SCHEMA_PATH } from './corpus';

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
  const [columnNames, ...rows] = csvText
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));

  return rows.map(cells => {
    const getCell = (name: string) => cells[columnNames.indexOf(name)];
    const getNumber = (name: string) =>
      getCell(name) ? Number(getCell(name)) : null;
    return {
      lat: getNumber('Latitude'),
      lng: getNumber('Longitude'),
      elevationM: getNumber('Altitude'),
      hr: getNumber('Heartrate'),
      t: new Date(`${getCell('Date')} ${getCell('Time')} UTC`).toISOString(),
    };
  });
}
