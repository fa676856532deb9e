import { act, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  getCameraRegion,
  getRouteSummary,
  openBlankEditor,
  pressSystemBack,
  tapMap,
  typeText,
} from '../../../test/editorActions';
import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';

const savedRoute = createRoute({
  name: 'Ridge Trail',
  points: [
    createCheckpoint({ lat: 46, lng: 7 }),
    createMarker({ lat: 46.1, lng: 7.1, emoji: '☕', label: 'Café' }),
  ],
});

async function openEditorWithPlaces() {
  return openBlankEditor(await createTestPhone({ routes: [savedRoute] }));
}

it('moves the camera to a found route', async () => {
  await openEditorWithPlaces();
  await typeText('Search places', 'ridge');

  await pressControl('Ridge Trail');

  expect(getCameraRegion()).toMatchObject({ lat: 46, lng: 7 });
});

it('adds typed coordinates as a point', async () => {
  await openEditorWithPlaces();
  tapMap({ lat: 0, lng: 0 });
  await typeText('Search places', '0, 0.01');

  await pressControl('Add 0.00000, 0.01000 to the route');

  expect(getRouteSummary()).toHaveTextContent(/1\.11 km/);
});

it('prefills a new marker from a found marker', async () => {
  await openEditorWithPlaces();
  await pressControl('Marker', 'radio');
  await typeText('Search places', 'cafe');

  await pressControl('Add Café to the route');

  expect(screen.getByDisplayValue('Café')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '☕' })).toBeChecked();
});

it('says what it searches when nothing matches', async () => {
  await openEditorWithPlaces();

  await typeText('Search places', 'Paris');

  expect(
    screen.getByText(
      /finds your saved route names, marker labels and coordinates/,
    ),
  ).toBeOnTheScreen();
});

it('needs a connection', async () => {
  const phone = await openEditorWithPlaces();
  act(() => phone.networkStatus.setConnected(false));

  await typeText('Search places', 'ridge');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Ridge Trail')).not.toBeOnTheScreen();
});

it('searches once the connection returns', async () => {
  const phone = await openEditorWithPlaces();
  act(() => phone.networkStatus.setConnected(false));
  await typeText('Search places', 'ridge');

  act(() => phone.networkStatus.setConnected(true));

  expect(await screen.findByText('Ridge Trail')).toBeOnTheScreen();
});

it('offers to retry a failed search', async () => {
  const search = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue([]);
  const phone = await createTestPhone();
  await openBlankEditor({ ...phone, createPlaceSearch: () => ({ search }) });
  await typeText('Search places', 'ridge');

  await pressControl('Try again');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

it('closes on a map tap without adding a point', async () => {
  await openEditorWithPlaces();
  await typeText('Search places', 'ridge');

  tapMap({ lat: 0, lng: 0 });

  expect(getRouteSummary()).toHaveTextContent(/0 points/);
});

it('closes on the system back action', async () => {
  const phone = await openEditorWithPlaces();
  await typeText('Search places', 'ridge');

  pressSystemBack(phone);

  expect(screen.queryByText('Ridge Trail')).not.toBeOnTheScreen();
  expect(getRouteSummary()).toBeOnTheScreen();
});
