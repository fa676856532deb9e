import {
  createGpx,
  createGpxPoint,
  createGpxTrack,
  createLinePoints,
} from '../../../test/factories/gpx';
import { importGpx } from '../../../test/importGpx';

const LINE = createLinePoints([0, 0], [1000, 0]);
const TRACK = createGpxTrack([LINE]);
const ROUTE = '<rte><rtept lat="5" lon="5"/><rtept lat="6" lon="5"/></rte>';

function createWaypointText(children: string) {
  return createGpxPoint('wpt', { lat: 0.001, lng: 0.002 }, children);
}

function importMarker(children: string) {
  const [route] = importGpx(createGpx(createWaypointText(children) + TRACK));
  return route.points.find(point => point.kind === 'marker');
}

describe('choice of elements', () => {
  it('prefers a trk to a rte', () => {
    const [route] = importGpx(createGpx(ROUTE + TRACK));

    expect(route.points).toMatchObject(LINE);
  });

  it('uses a rte when the trk has no points', () => {
    const [route] = importGpx(createGpx(ROUTE + createGpxTrack([[]])));

    expect(route.points).toMatchObject([{ lat: 5 }, { lat: 6 }]);
  });

  it('makes labelled checkpoints of a file with only wpt', () => {
    const text = createGpx(
      '<wpt lat="1" lon="0"><name>A</name></wpt><wpt lat="2" lon="0"><name>B</name></wpt><wpt lat="3" lon="0"/>',
    );

    expect(importGpx(text)[0].points).toMatchObject([
      { kind: 'checkpoint', label: 'A' },
      { kind: 'checkpoint', label: 'B' },
      { kind: 'checkpoint', label: null },
    ]);
  });

  it.each([
    ['no point', ''],
    ['one wpt', createWaypointText('')],
    ['one trkpt', createGpxTrack([[LINE[0]]])],
  ])('refuses a file with %s', (_, content) => {
    expect(() => importGpx(createGpx(content))).toThrow(
      'fewer than two points',
    );
  });

  it('refuses more than 2,000 wpt', () => {
    const text = createGpx(createWaypointText('').repeat(2001) + TRACK);

    expect(() => importGpx(text)).toThrow('over the limit of 2000');
  });
});

describe('markers', () => {
  it.each([
    ['<sym>Drinking Water</sym>', '💧'],
    ['<sym>parking-24</sym>', '🅿️'],
    ['<sym>Dot</sym><type>SUMMIT</type>', '⛰️'],
    ['<sym>🦊</sym>', '🦊'],
    ['<sym>Barn</sym>', '📍'],
    ['', '📍'],
  ])('gives "%s" the emoji %s', (children, expectedEmoji) => {
    expect(importMarker(children)?.emoji).toBe(expectedEmoji);
  });

  it.each(['💧', '👨‍👩‍👧', '🇨🇭', '1️⃣'])(
    'separates the leading %s from a name',
    emoji => {
      expect(importMarker(`<name>${emoji} Stop</name>`)).toMatchObject({
        emoji,
        label: 'Stop',
      });
    },
  );

  it('truncates a label to 30 code points', () => {
    expect(importMarker(`<name>${'a'.repeat(31)}</name>`)?.label).toBe(
      'a'.repeat(30),
    );
  });
});

describe('route name', () => {
  const METADATA = '<metadata><name>Tour</name></metadata>';

  it('is that of the track', () => {
    expect(
      importGpx(createGpx(METADATA + createGpxTrack([LINE], 'Ridge')))[0].name,
    ).toBe('Ridge');
  });

  it('is that of the document when tracks with different names are joined', () => {
    const tracks =
      createGpxTrack([LINE], 'Day 1') +
      createGpxTrack([[LINE[1], LINE[0]]], 'Day 2');

    expect(importGpx(createGpx(METADATA + tracks))[0].name).toBe('Tour');
  });

  it('is truncated to 60 code points', () => {
    const text = createGpx(createGpxTrack([LINE], '⛰'.repeat(61)));

    expect(importGpx(text)[0].name).toBe('⛰'.repeat(60));
  });
});
