import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCheckpoint,
  createMarker,
  createPosition,
  createWaypoint,
} from '../../../test/factories/routes';
import { renderWithMap } from '../../../test/renderWithMap';
import type { DraftPoint } from '../../domain/routes/types';
import { AppMap } from './AppMap';
import { RouteLine } from './RouteLine';
import { RouteOverlay } from './RouteOverlay';
import { RoutePins } from './RoutePins';

const onDragEnd = jest.fn();

/** 500 points in rows of 25, 100 m apart. */
function createPointGrid(createPoint: typeof createWaypoint) {
  return Array.from({ length: 500 }, (_, index) =>
    createPoint({
      ...createPosition(100 * (index % 25), 100 * Math.floor(index / 25)),
      label: `Point ${index}`,
    }),
  );
}

function createMap(
  points: DraftPoint[],
  zoom: number,
  selectedPointId?: string,
) {
  const route = { points, loop: false };
  return (
    <AppMap initialRegion={{ lat: 0, lng: 0, zoom }}>
      <RouteLine route={route} />
      <RoutePins
        route={route}
        selectedPointId={selectedPointId}
        onDragEnd={onDragEnd}
      />
    </AppMap>
  );
}

it('numbers the checkpoints between the start and the finish', async () => {
  const points = [
    createCheckpoint(),
    createWaypoint(),
    createCheckpoint(),
    createCheckpoint(),
  ];

  await renderWithMap(createMap(points, 16));

  expect(screen.getByLabelText('Checkpoint 1')).toHaveTextContent('1');
});

describe('seven checkpoints 100 m apart', () => {
  const points = Array.from({ length: 7 }, (_, index) =>
    createCheckpoint(createPosition(100 * index, 0)),
  );

  // 100 m are 42 points at zoom 16 and 84 points at zoom 17.
  it.each([
    { zoom: 16, expectedNumbers: ['2', '4'] },
    { zoom: 17, expectedNumbers: ['1', '2', '3', '4', '5'] },
  ])(
    'show the numbers $expectedNumbers at zoom $zoom',
    async ({ zoom, expectedNumbers }) => {
      await renderWithMap(
        <AppMap initialRegion={{ lat: 0, lng: 0, zoom }}>
          <RouteOverlay route={{ points, loop: false }} />
        </AppMap>,
      );

      expect(screen.getAllByText(/^\d$/).map(text => text.children[0])).toEqual(
        expectedNumbers,
      );
    },
  );

  it('keep their numbers where waypoints are drawn', async () => {
    await renderWithMap(createMap(points, 16));

    expect(screen.getAllByText(/^\d$/)).toHaveLength(5);
  });
});

it('draws a marker with its emoji and label', async () => {
  await renderWithMap(createMap([createMarker({ label: 'Water' })], 16));

  expect(screen.getByLabelText('Water')).toHaveTextContent('💧Water');
});

it.each([
  { zoom: 13, expectedText: '💧' },
  { zoom: 17, expectedText: '💧Water' },
])(
  'shows "$expectedText" at zoom $zoom for a marker 300 m from another',
  async ({ zoom, expectedText }) => {
    const markers = [
      createMarker({ label: 'Water' }),
      createMarker(createPosition(300, 0)),
    ];

    await renderWithMap(createMap(markers, zoom));

    expect(screen.getByLabelText('Water')).toHaveTextContent(expectedText);
  },
);

it('reports a drag with the id of its point', async () => {
  const point = createCheckpoint();
  await renderWithMap(createMap([point], 16));

  fireEvent(screen.getByLabelText('Start'), 'dragEnd', { lat: 1, lng: 2 });

  expect(onDragEnd).toHaveBeenCalledWith(point.id, { lat: 1, lng: 2 });
});

it('renders only the chevrons of the two segments beside a moved point', async () => {
  const zigzag = [0, 1, 2, 3, 4].map(index =>
    createWaypoint(createPosition(100 * index, 50 * (index % 2))),
  );
  const { renderMarker } = await renderWithMap(createMap(zigzag, 17));
  renderMarker.mockClear();

  screen.rerender(
    createMap(
      zigzag.with(2, { ...zigzag[2], ...createPosition(200, -30) }),
      17,
    ),
  );

  const chevronRenders = renderMarker.mock.calls.filter(
    ([props]) => 'rotationDeg' in props,
  );
  expect(chevronRenders).toHaveLength(2);
});

describe.each([
  ['waypoints', createWaypoint],
  ['checkpoints', createCheckpoint],
])('with 500 %s', (_kind, createPoint) => {
  it('renders no pin but that of a moved point', async () => {
    const points = createPointGrid(createPoint);
    const { renderMarker } = await renderWithMap(createMap(points, 17));
    renderMarker.mockClear();

    screen.rerender(
      createMap(
        points.with(2, { ...points[2], ...createPosition(200, -30) }),
        17,
      ),
    );

    const labels = renderMarker.mock.calls.flatMap(
      ([props]) => props.accessibilityLabel ?? [],
    );
    expect(labels).toEqual(['Point 2']);
  });

  it('draws few pins at a low zoom', async () => {
    await renderWithMap(createMap(createPointGrid(createPoint), 10));

    expect(screen.getAllByLabelText(/^Point/).length).toBeLessThan(10);
  });

  it('keeps the start, the finish and the selected point at any zoom', async () => {
    const points = createPointGrid(createPoint);

    await renderWithMap(createMap(points, 2, points[260].id));

    expect(screen.getAllByLabelText(/^Point (0|260|499)$/)).toHaveLength(3);
  });

  it('draws a pin once the user pans to it', async () => {
    const points = createPointGrid(createPoint);
    await renderWithMap(createMap(points, 17));
    expect(screen.queryByLabelText('Point 490')).toBeNull();

    fireEvent(screen.getByTestId('map'), 'regionChange', {
      ...points[490],
      zoom: 17,
    });

    expect(screen.getByLabelText('Point 490')).toBeOnTheScreen();
  });
});
