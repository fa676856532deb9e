import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestPhone, type PhoneData } from '../../../test/createTestPhone';
import {
  getCameraRegion,
  openBlankEditor,
  openRouteEditor,
  tapMap,
} from '../../../test/editorActions';
import { createCheckpoint, createRoute } from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import { WORLD_REGION } from '../../domain/geometry/cameraFit';

const PHONE_POSITION = { lat: 51.5, lng: -0.1 };
const VIEWED_REGION = { lat: 46, lng: 7, zoom: 12 };
const LOCATION_DELAY_MS = 5000;

async function createLocatedPhone(data?: PhoneData) {
  const phone = await createTestPhone(data);
  phone.locationSource.position = PHONE_POSITION;
  return phone;
}

async function openWithLocationDenied(data?: PhoneData) {
  const phone = await createLocatedPhone(data);
  phone.permissions.deniedNames.add('location');
  return openBlankEditor(phone);
}

async function openWithSlowLocation() {
  const phone = await createTestPhone({
    settings: { lastMapRegion: VIEWED_REGION },
  });
  phone.locationSource.getCurrentPosition = () =>
    new Promise(resolve =>
      setTimeout(() => resolve(PHONE_POSITION), LOCATION_DELAY_MS),
    );
  await openBlankEditor(phone);
}

function waitForLocation() {
  return act(() => jest.advanceTimersByTimeAsync(LOCATION_DELAY_MS));
}

function panMap() {
  fireEvent(screen.getByTestId('map'), 'regionChange', VIEWED_REGION);
}

describe('the initial camera', () => {
  it('is on the current location', async () => {
    await openBlankEditor(await createLocatedPhone());

    expect(getCameraRegion()).toMatchObject(PHONE_POSITION);
  });

  it('shows the world when location is denied on a fresh install', async () => {
    await openWithLocationDenied();

    expect(getCameraRegion()).toEqual(WORLD_REGION);
  });

  it('is on the last viewed region after a restart when location is denied', async () => {
    const phone = await openWithLocationDenied();
    panMap();
    await pressControl('Close editor');
    screen.unmount();

    await openBlankEditor(phone);

    expect(getCameraRegion()).toEqual(VIEWED_REGION);
  });

  it('is on a saved route, wherever the phone is', async () => {
    const points = [10, 10.02].map(lng => createCheckpoint({ lng }));

    await openRouteEditor(createRoute({ points }));

    expect(getCameraRegion().lng).toBeCloseTo(10.01, 4);
  });
});

describe('a late location', () => {
  it('moves an untouched map', async () => {
    await openWithSlowLocation();

    await waitForLocation();

    expect(getCameraRegion()).toMatchObject(PHONE_POSITION);
  });

  it.each([
    ['touched', () => fireEvent(screen.getByTestId('map'), 'touchStart')],
    ['panned', panMap],
    ['added a point to', () => tapMap(VIEWED_REGION)],
  ])('does not move a map that the user has %s', async (_, interactWithMap) => {
    await openWithSlowLocation();
    interactWithMap();

    await waitForLocation();

    expect(getCameraRegion()).toEqual(VIEWED_REGION);
  });
});

describe('denied location', () => {
  it('shows a banner that opens the system settings', async () => {
    const phone = await openWithLocationDenied();

    await pressControl('Open settings');

    expect(phone.permissions.settingsOpenCount).toBe(1);
  });

  it('is checked again when the user returns to the app', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    const phone = await openWithLocationDenied();
    phone.permissions.deniedNames.clear();

    addListener.mock.lastCall?.[1]('active');
    await flushUpdates();

    expect(screen.queryByText(/Location is off/)).not.toBeOnTheScreen();
    expect(getCameraRegion()).toMatchObject(PHONE_POSITION);
  });
});

describe('the locate button', () => {
  it('returns to the current location', async () => {
    await openBlankEditor(await createLocatedPhone());
    panMap();

    await pressControl('Show my location');

    expect(getCameraRegion()).toMatchObject(PHONE_POSITION);
  });

  it('says so when the phone finds no position', async () => {
    const phone = await openBlankEditor();
    phone.locationSource.position = null;

    await pressControl('Show my location');

    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
  });

  it('says so when location is denied', async () => {
    await openWithLocationDenied();

    await pressControl('Show my location');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Location isn’t allowed/,
    );
  });
});

it('switches the map layer', async () => {
  await openBlankEditor();
  await pressControl('Map layers');

  await pressControl('Satellite', 'radio');

  expect(screen.getByTestId('map')).toHaveProp('layer', 'satellite');
});

it('adds a point at the current location when its dot is tapped', async () => {
  await openBlankEditor(await createLocatedPhone());

  fireEvent.press(screen.getByLabelText('Your location'));

  expect(screen.getByLabelText('Start').props).toMatchObject({
    position: PHONE_POSITION,
  });
});
