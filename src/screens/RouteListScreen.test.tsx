import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import { typeText } from '../../test/editorActions';
import { createRoute } from '../../test/factories/routes';
import { createSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

const olderRoute = createRoute({
  name: 'Alder Path',
  tags: ['trail'],
  updatedAt: '2027-01-08T06:00:00.000Z',
});
const newerRoute = createRoute({
  name: 'Birch Path',
  updatedAt: '2027-01-09T06:00:00.000Z',
});

async function renderRouteList() {
  const sessions = [
    { session: createSession(olderRoute), route: olderRoute, track: [] },
  ];
  await renderPhoneApp(
    await createTestPhone({ routes: [olderRoute, newerRoute], sessions }),
  );
}

const getRouteNames = () =>
  screen.queryAllByText(/ Path$/).map(element => element.children[0]);

it('shows the distance, counts and edit date of a route', async () => {
  await renderRouteList();

  expect(screen.getByRole('button', { name: /Alder Path/ })).toHaveTextContent(
    /1\.11 km.*2 points · 1 session.*Edited yesterday/,
  );
});

it('lists the most recently edited route first', async () => {
  await renderRouteList();

  expect(getRouteNames()).toEqual(['Birch Path', 'Alder Path']);
});

it('sorts by name', async () => {
  await renderRouteList();

  await pressControl(/Sort by name/);

  expect(getRouteNames()).toEqual(['Alder Path', 'Birch Path']);
});

it('filters by tag', async () => {
  await renderRouteList();

  await pressControl('trail', 'radio');

  expect(getRouteNames()).toEqual(['Alder Path']);
});

it('filters by search text', async () => {
  await renderRouteList();

  await typeText('Search routes', 'birch');

  expect(getRouteNames()).toEqual(['Birch Path']);
});

it('returns to all routes from the no-match state', async () => {
  await renderRouteList();
  await typeText('Search routes', 'cedar');

  await pressControl('Show all routes');

  expect(getRouteNames()).toEqual(['Birch Path', 'Alder Path']);
});
