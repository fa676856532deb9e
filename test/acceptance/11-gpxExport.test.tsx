import { DOMParser } from '@xmldom/xmldom';
import { createRoute } from '../factories/routes';
import { createRecordedSession } from '../factories/sessions';
import { pressControl } from '../pressControl';
import { openSessionDetail } from '../reviewActions';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE =
  'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';

const recordedSession = createRecordedSession(
  createRoute({ name: 'Riverside' }),
  {},
  index => ({ hr: 80 + index }),
);

async function exportThroughScreen() {
  const { shareSheet, fileSystem } = await openSessionDetail(recordedSession);
  await pressControl('Export GPX');
  const [{ uri }] = shareSheet.sharedFiles;
  const document = new DOMParser().parseFromString(
    await fileSystem.readText(uri),
    'text/xml',
  );
  const listElements = (localName: string, namespace = GPX_NAMESPACE) =>
    Array.from(document.getElementsByTagNameNS(namespace, localName));
  return { uri, listElements };
}

it('shares a file named after the route and the date', async () => {
  const { uri } = await exportThroughScreen();

  expect(uri).toMatch(/\/Riverside_2027-01-09\.gpx$/);
});

it('declares GPX 1.1', async () => {
  const { listElements } = await exportThroughScreen();

  expect(listElements('gpx')[0].getAttribute('version')).toBe('1.1');
});

it('orders the children of a track point as the GPX 1.1 schema requires', async () => {
  const { listElements } = await exportThroughScreen();

  const childNames = Array.from(
    listElements('trkpt')[0].children,
    child => child.localName,
  );

  expect(childNames).toEqual(['ele', 'time', 'extensions']);
});

it('has the timestamp of each track point', async () => {
  const { listElements } = await exportThroughScreen();

  const timestamps = listElements('trkpt').map(
    point => point.getElementsByTagName('time')[0].textContent,
  );

  expect(timestamps).toEqual(recordedSession.track.map(point => point.t));
});

it('has the heart rate of each track point in an extension', async () => {
  const { listElements } = await exportThroughScreen();

  const heartRates = listElements('hr', EXTENSION_NAMESPACE).map(element =>
    Number(element.textContent),
  );

  expect(heartRates).toEqual(recordedSession.track.map(point => point.hr));
});
