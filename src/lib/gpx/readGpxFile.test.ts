import fc from 'fast-check';
import { createGpx } from '../../../test/factories/gpx';
import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { readGpxFile } from './readGpxFile';

const SAMPLE =
  createGpx(`<wpt lat="47.5" lon="8.5"><name>Café 💧</name><sym>Restaurant</sym></wpt>
<trk>
<name>Über den Berg</name>
<trkseg>
<trkpt lat="47.25" lon="8.25"><ele>412.5</ele></trkpt>
<trkpt lat="47.75" lon="8.75"><ele>500</ele></trkpt>
</trkseg>
</trk>`);

const EXPECTED_DOCUMENT = {
  waypoints: [{ lat: 47.5, lng: 8.5, name: 'Café 💧', sym: 'Restaurant' }],
  trackSegments: [
    {
      name: 'Über den Berg',
      points: [
        { lat: 47.25, lng: 8.25, elevationM: 412.5 },
        { lat: 47.75, lng: 8.75, elevationM: 500 },
      ],
    },
  ],
};

function readContent(content: string | Uint8Array) {
  const fileSystem = new FakeFileSystem();
  return readGpxFile(fileSystem, fileSystem.addExternalFile('a.gpx', content));
}

it.each([
  ['no change', SAMPLE],
  ['CRLF line ends', SAMPLE.replace(/\n/g, '\r\n')],
  ['a BOM', `\uFEFF${SAMPLE}`],
  ['white space before the declaration', `\n  ${SAMPLE}`],
  ['no declaration', SAMPLE.replace(/<\?.*\?>/, '')],
  [
    'another prefix',
    SAMPLE.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g'),
  ],
  [
    'another attribute order',
    SAMPLE.replace(/(lat=".*?") (lon=".*?")/g, '$2 $1'),
  ],
  [
    'comments',
    SAMPLE.replace(/(<trkpt|den|2\.5)/g, '<!-- <wpt lat="1" lon="1"/> -->$1'),
  ],
  ['CDATA', SAMPLE.replace(/<(name|ele)>([^<]*)/g, '<$1><![CDATA[$2]]>')],
  ['character references', SAMPLE.replace('é 💧', '&#233; &#x1F4A7;')],
])('reads the same document with %s', async (_, text) => {
  await expect(readContent(text)).resolves.toMatchObject(EXPECTED_DOCUMENT);
});

it('refuses a file that is cut at any byte as truncated', async () => {
  const bytes = Buffer.from(SAMPLE);
  const byteCounts = fc.integer({ min: 1, max: bytes.length - 1 });

  await fc.assert(
    fc.asyncProperty(byteCounts, byteCount =>
      expect(readContent(bytes.subarray(0, byteCount))).rejects.toMatchObject({
        reason: 'truncated',
      }),
    ),
    { seed: 7, numRuns: 2000 },
  );
});

it('refuses a file over 50 MB', async () => {
  await expect(readContent(new Uint8Array(50_000_001))).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});
