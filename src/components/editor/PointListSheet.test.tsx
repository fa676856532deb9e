import { fireEvent, screen, within } from '@testing-library/react-native';
import { openBlankEditor, openRouteEditor } from '../../../test/editorActions';
import {
  createCheckpoint,
  createMarker,
  createPosition,
  createRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import type { Route } from '../../domain/routes/types';

const points = [
  createCheckpoint({ ...createPosition(0, 0), label: 'Point A' }),
  createWaypoint({ ...createPosition(500, 0), label: 'Point B' }),
  createCheckpoint({ ...createPosition(500, 500), label: 'Point C' }),
];

async function openPointList(overrides: Partial<Route> = {}) {
  await openRouteEditor(createRoute({ points, ...overrides }));
  await pressControl('Point list');
}

function listRowTitles() {
  return within(screen.getByLabelText('Points'))
    .getAllByText(/^Point \w+$/)
    .map(title => title.props.children as string);
}

function getRow(title: string) {
  return screen.getByRole('button', { name: title });
}

it('shows the distance along the path to a point', async () => {
  await openPointList();

  expect(getRow('Point B')).toHaveTextContent(/Waypoint · 0\.50 km/);
});

it('shows where the path passes a marker', async () => {
  const marker = createMarker({ ...createPosition(540, 200), label: 'Water' });

  await openPointList({ points: [...points, marker] });

  expect(getRow('Water')).toHaveTextContent(/Marker · near 0\.70 km/);
});

it('says how to add a point when there is none', async () => {
  await openBlankEditor();

  await pressControl('Point list');

  expect(screen.getByText('No points yet')).toBeOnTheScreen();
});

it('reverses a loop around its start', async () => {
  await openPointList({ loop: true });

  await pressControl('Reverse');

  expect(listRowTitles()).toEqual(['Point A', 'Point C', 'Point B']);
});

it('deletes a point on a long press', async () => {
  await openPointList();

  fireEvent(getRow('Point B'), 'longPress');

  expect(listRowTitles()).toEqual(['Point A', 'Point C']);
});

it.each([
  ['moveUp', ['Point B', 'Point A', 'Point C']],
  ['moveDown', ['Point A', 'Point C', 'Point B']],
  ['delete', ['Point A', 'Point C']],
])(
  'performs the screen reader action %s',
  async (actionName, expectedTitles) => {
    await openPointList();

    fireEvent(getRow('Point B'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(listRowTitles()).toEqual(expectedTitles);
  },
);

it('does not offer to move the first point up', async () => {
  await openPointList();

  expect(getRow('Point A').props).toMatchObject({
    accessibilityActions: [{ label: 'Move down' }, { label: 'Delete' }],
  });
});

it('returns to the list after editing a point', async () => {
  await openPointList();
  await pressControl('Point B');

  await pressControl('Checkpoint', 'radio');
  await pressControl('Done');

  expect(getRow('Point B')).toHaveTextContent(/Checkpoint/);
});

it('shows every row of a short list after its last point was edited', async () => {
  const lastPoint = createWaypoint({ label: 'Point D' });
  await openPointList({ points: [...points, lastPoint] });
  await pressControl('Point D');

  await pressControl('Done');

  expect(listRowTitles()).toEqual(['Point A', 'Point B', 'Point C', 'Point D']);
});

it('renders only the first rows of 500 points', async () => {
  const manyPoints = Array.from({ length: 500 }, (_, index) =>
    createWaypoint({ lng: index / 1000, label: `Point ${index}` }),
  );

  await openPointList({ points: manyPoints });

  expect(listRowTitles().length).toBeLessThan(50);
});
