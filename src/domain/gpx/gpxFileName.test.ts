import { buildGpxFileName, getFileNameStem } from './gpxFileName';

const DATE = { timestamp: '2027-01-09T07:00:00.000Z', utcOffsetMinutes: 0 };

it.each([
  ['River Run', 'River_Run'],
  ['Mont-Blanc été', 'Mont-Blanc_été'],
  ['東京 Москва हिन्दी', '東京_Москва_हिन्दी'],
  ['../a\\b:c*d?"<e>|%20\n', 'a_b_c_d_e_20'],
  ['❤️ 💧 ...', 'route'],
])('names the file of the route %j %s', (routeName, expectedStem) => {
  expect(buildGpxFileName(routeName, DATE)).toBe(
    `${expectedStem}_2027-01-09.gpx`,
  );
});

it.each(['𠮷', '한'])(
  'keeps a name of 60 × %s within 255 bytes when decomposed',
  letter => {
    const fileName = buildGpxFileName(letter.repeat(60), DATE);

    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(
      255,
    );
  },
);

it.each([
  ['Ridge.gpx', 'Ridge'],
  ['Ridge.GPX', 'Ridge'],
  ['21.1 km', '21.1 km'],
])('takes from the file name %s the stem %s', (fileName, expectedStem) => {
  expect(getFileNameStem(fileName)).toBe(expectedStem);
});
