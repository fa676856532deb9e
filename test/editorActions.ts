import { act, fireEvent, screen } from '@testing-library/react-native';
import { findRoute } from '../src/database/phone/routeRepository';
import type { LatLng, MapRegion } from '../src/domain/geometry/types';
import type { Route } from '../src/domain/routes/types';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { flushUpdates } from './flushUpdates';
import { pressControl } from './pressControl';
import { renderPhoneApp } from './renderPhoneApp';

/** Launches the app, by default on a fresh install, and opens the editor with a blank route. */
export async function openBlankEditor(preparedPhone?: TestPhone) {
  const phone = preparedPhone ?? (await createTestPhone());
  await renderPhoneApp(phone);
  await pressControl('New route');
  return phone;
}

/** Launches the app with `route` saved, and opens it in the editor. */
export async function openRouteEditor(route: Route) {
  const phone = await createTestPhone({ routes: [route] });
  await renderPhoneApp(phone);
  await pressControl(new RegExp(route.name));
  await pressControl('Edit');
  return phone;
}

export function tapMap(position: LatLng) {
  fireEvent(screen.getByTestId('map'), 'press', position);
}

/** Drops two checkpoints 1,111.95 m apart. */
export function drawShortRoute() {
  tapMap({ lat: 0, lng: 0 });
  tapMap({ lat: 0, lng: 0.01 });
}

export function getCameraRegion() {
  return screen.getByTestId('map').props.region as MapRegion;
}

/** The pill with the live distance and the point count. */
export function getRouteSummary() {
  return screen.getByRole('status');
}

export async function typeText(fieldLabel: string, text: string) {
  fireEvent(screen.getByLabelText(fieldLabel), 'focus');
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await flushUpdates();
}

export function pressSystemBack(phone: TestPhone) {
  act(() => phone.backButton.pressBack());
}

export async function readStoredRoutes(phone: TestPhone) {
  const connection = await phone.openSqlConnection();
  const rows = await connection.executeSql<{ id: string }>(
    'SELECT id FROM routes ORDER BY createdAt',
  );
  return Promise.all(rows.map(({ id }) => findRoute(connection, id)));
}

/** Presses Save and returns the newest stored route. */
export async function saveAndReadRoute(phone: TestPhone) {
  await pressControl('Save');
  return (await readStoredRoutes(phone)).at(-1);
}
