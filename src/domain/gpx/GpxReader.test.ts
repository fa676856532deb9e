import { createGpx, createGpxPoint } from '../../../test/factories/gpx';
import { parseGpx } from '../../../test/importGpx';
import { GpxReader } from './GpxReader';

const POSITION = { lat: 47.5, lng: 8.25 };

function parseTrackPoints(pointTexts: string) {
  const text = createGpx(`<trk><trkseg>${pointTexts}</trkseg></trk>`);
  return parseGpx(text).trackSegments[0].points;
}

function parseTrackPoint(children: string) {
  return parseTrackPoints(createGpxPoint('trkpt', POSITION, children))[0];
}

describe('track points', () => {
  it('reads the children in any order', () => {
    const point = parseTrackPoint(
      '<time>2027-01-09T07:00:00Z</time><ele>412.5</ele>',
    );

    expect(point).toMatchObject({
      ...POSITION,
      elevationM: 412.5,
      time: '2027-01-09T07:00:00Z',
    });
  });

  it.each([
    '<ns3:TrackPointExtension><ns3:hr>151</ns3:hr></ns3:TrackPointExtension>',
    '<gpxdata:hr>151.0</gpxdata:hr>',
    '<heartrate>151</heartrate>',
  ])('reads the heart rate from %s', extension => {
    expect(parseTrackPoint(`<extensions>${extension}</extensions>`).hr).toBe(
      151,
    );
  });

  it('reads a heart rate of 0 as null', () => {
    expect(
      parseTrackPoint('<extensions><hr>0</hr></extensions>').hr,
    ).toBeNull();
  });

  it('ignores other children of extensions', () => {
    const point = parseTrackPoint(
      '<extensions><time>10</time><ele>5</ele></extensions>',
    );

    expect(point).toMatchObject({ time: null, elevationM: null });
  });

  it.each(['', 'NaN', '-32768'])('reads the elevation "%s" as null', text => {
    expect(parseTrackPoint(`<ele>${text}</ele>`).elevationM).toBeNull();
  });

  it('skips a point without coordinates', () => {
    const points = parseTrackPoints(
      '<trkpt lat="1" lon="2"/><trkpt><ele>5</ele></trkpt>',
    );

    expect(points).toMatchObject([{ lat: 1, lng: 2, elevationM: null }]);
  });

  it('wraps a longitude past 180', () => {
    expect(parseTrackPoints('<trkpt lat="1" lon="181"/>')[0].lng).toBe(-179);
  });

  it.each([
    'lat="91" lon="0"',
    'lat="47,5" lon="8,25"',
    'lat="47.5"',
    'lat=" " lon="8"',
  ])('refuses the position %s', attributes => {
    expect(() => parseTrackPoints(`<trkpt ${attributes}/>`)).toThrow(
      'are not a position',
    );
  });
});

describe('names', () => {
  it('does not take the name of the author for that of the document', () => {
    const text = createGpx(
      '<metadata><name>Ridge</name><author><name>Club</name></author></metadata>',
    );

    expect(parseGpx(text).name).toBe('Ridge');
  });

  it('reads the document name of GPX 1.0', () => {
    expect(parseGpx('<gpx version="1.0"><name>Ridge</name></gpx>').name).toBe(
      'Ridge',
    );
  });

  it('joins a name that spans several lines', () => {
    expect(parseGpx('<gpx><name>\n  Ridge\n  Trail\n</name></gpx>').name).toBe(
      'Ridge Trail',
    );
  });

  it('does not take the type of a link for that of its waypoint', () => {
    const link = '<link href="a.html"><type>text/html</type></link>';

    const { waypoints } = parseGpx(
      createGpx(createGpxPoint('wpt', POSITION, link)),
    );

    expect(waypoints[0].type).toBeNull();
  });
});

it('reads the same document from chunks of one character', () => {
  const text = createGpx(
    createGpxPoint('wpt', POSITION, '<name>💧 Tea &amp; cake</name>'),
  );
  const reader = new GpxReader();

  text.split('').forEach(character => reader.readChunk(character));

  expect(reader.finishDocument().waypoints).toMatchObject([
    { ...POSITION, name: '💧 Tea & cake' },
  ]);
});

it.each([
  ['', 'is empty'],
  [' \n', 'is empty'],
  ['lat,lon\n47.5,8.25\n', 'is not GPX'],
  ['{"type": "FeatureCollection"}', 'is not GPX'],
  ['<kml></kml>', 'is not GPX'],
  ['<!doctype html><html></html>', 'is not GPX'],
  ['<gpx><trk>', 'is truncated'],
  ['<gpx><trk></rte></gpx>', 'is malformed'],
  ['<gpx><name>Tea & cake</name></gpx>', 'is malformed'],
  [
    '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><name>&a;</name></gpx>',
    'entity declaration',
  ],
])('refuses %j with the cause "%s"', (text, expectedCause) => {
  expect(() => parseGpx(text)).toThrow(expectedCause);
});
