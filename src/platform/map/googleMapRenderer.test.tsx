import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactNode } from 'react';
import { Platform, Text } from 'react-native';
import { nativeCommands } from '../../../test/fakes/fakeNativeMaps';
import type {
  MapCamera,
  MapCanvasProps,
  MapMarkerProps,
} from '../../services/MapRenderer';
import { googleMapRenderer } from './googleMapRenderer';

jest.mock('react-native-maps', () =>
  jest.requireActual<object>('../../../test/fakes/fakeNativeMaps'),
);

const { Canvas, Marker, Polyline } = googleMapRenderer;
/** At zoom 16 the world is 2^24 points wide. */
const DEGREES_PER_POINT = 360 / 2 ** 24;
const TARGET_REGION = { lat: 1, lng: 2, zoom: 12 };
const TARGET_CAMERA = {
  center: { latitude: 1, longitude: 2 },
  zoom: 12,
  heading: 0,
  pitch: 0,
};

function createMap(
  children: ReactNode,
  overrides: Partial<MapCanvasProps> = {},
) {
  return (
    <Canvas
      cameraRef={null}
      initialRegion={{ lat: 0, lng: 0, zoom: 16 }}
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      layer="standard"
      accessibilityLabel="Map"
      onRegionChange={jest.fn()}
      {...overrides}
    >
      {children}
    </Canvas>
  );
}

function createMapWithMarker(overrides: Partial<MapMarkerProps> = {}) {
  const props = {
    position: { lat: 0, lng: 0 },
    anchor: { x: 0.5, y: 0.5 },
    zIndex: 1,
    children: <Text>Pin</Text>,
    ...overrides,
  };
  return createMap(<Marker {...props} />);
}

function fireNativeEvent(testId: string, eventName: string, nativeEvent = {}) {
  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent });
}

function layOutMarker() {
  fireEvent(screen.getByText('Pin'), 'layout', {
    nativeEvent: { layout: { width: 44, height: 44 } },
  });
}

/** `offsets` are the points north of the marker's position at each drag event. */
function dragMarker(offsets: number[]) {
  const createEvent = (offset = 0) => ({
    coordinate: { latitude: offset * DEGREES_PER_POINT, longitude: 0 },
  });
  fireNativeEvent('marker', 'dragStart', createEvent());
  offsets.forEach(offset =>
    fireNativeEvent('marker', 'drag', createEvent(offset)),
  );
  fireNativeEvent('marker', 'dragEnd', createEvent(offsets.at(-1)));
}

beforeEach(() => jest.clearAllMocks());

describe('Canvas', () => {
  const coordinate = TARGET_CAMERA.center;

  it('applies a camera move that was requested before the map was ready', () => {
    const cameraRef = createRef<MapCamera>();
    render(createMap(null, { cameraRef }));
    cameraRef.current?.moveToRegion(TARGET_REGION, { isAnimated: true });

    fireNativeEvent('map', 'mapReady');

    expect(nativeCommands.setCamera.mock.calls).toEqual([[TARGET_CAMERA]]);
  });

  it('animates a camera move once the map is ready', () => {
    const cameraRef = createRef<MapCamera>();
    render(createMap(null, { cameraRef }));
    fireNativeEvent('map', 'mapReady');

    cameraRef.current?.moveToRegion(TARGET_REGION, { isAnimated: true });

    expect(nativeCommands.animateCamera).toHaveBeenCalledWith(TARGET_CAMERA, {
      duration: 250,
    });
  });

  it('reports the camera after a gesture', async () => {
    const onRegionChange = jest.fn();
    nativeCommands.getCamera.mockResolvedValue(TARGET_CAMERA);
    render(createMap(null, { onRegionChange }));

    fireEvent(
      screen.getByTestId('map'),
      'regionChangeComplete',
      {},
      { isGesture: true },
    );
    await act(() => Promise.resolve());

    expect(onRegionChange).toHaveBeenCalledWith(TARGET_REGION, {
      isGesture: true,
    });
  });

  it.each(['press', 'poiClick'])('reports a %s event as a press', eventName => {
    const onPress = jest.fn();
    render(createMap(null, { onPress }));

    fireNativeEvent('map', eventName, { coordinate });

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  it('ignores a marker press that bubbles to the map', () => {
    const onPress = jest.fn();
    render(createMap(null, { onPress }));

    fireNativeEvent('map', 'press', { coordinate, action: 'marker-press' });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a press on a marker without a handler as a press on the map', () => {
    const onPress = jest.fn();
    render(
      createMap(
        <Marker
          position={TARGET_REGION}
          anchor={{ x: 0, y: 0 }}
          zIndex={1}
          image={7}
        />,
        { onPress },
      ),
    );
    const id: unknown = screen.getByTestId('marker').props.identifier;

    fireNativeEvent('map', 'markerPress', { coordinate, id });

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });
});

describe('Polyline', () => {
  it('mounts no native line without positions', () => {
    render(
      createMap(<Polyline positions={[]} color="red" width={5} zIndex={1} />),
    );

    expect(screen.queryByTestId('polyline')).toBeNull();
  });
});

describe('Marker', () => {
  it('tracks its view only until the first layout', () => {
    render(createMapWithMarker());
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);

    layOutMarker();

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  it.each([
    { change: { appearanceKey: 'selected' }, expectedCount: 1 },
    { change: { position: { lat: 1, lng: 1 } }, expectedCount: 0 },
  ])(
    'redraws $expectedCount times for $change',
    ({ change, expectedCount }) => {
      render(createMapWithMarker());
      layOutMarker();
      nativeCommands.redraw.mockClear();

      screen.rerender(createMapWithMarker(change));

      expect(nativeCommands.redraw).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    ['android', 'image'],
    ['ios', 'icon'],
  ] as const)('passes an image on %s as %s', (platformName, expectedProp) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    render(createMapWithMarker({ image: 7, children: undefined }));

    expect(screen.getByTestId('marker')).toHaveProp(expectedProp, 7);
  });

  it.each([
    { gesture: 'a hold without drag events', offsets: [] },
    { gesture: 'a lift of 40 points with jitter', offsets: [40, 42, 39] },
  ])('reports $gesture as a long press only', ({ offsets }) => {
    const [onLongPress, onMove] = [jest.fn(), jest.fn()];
    render(
      createMapWithMarker({ onLongPress, onDrag: onMove, onDragEnd: onMove }),
    );

    dragMarker(offsets);

    expect(onLongPress).toHaveBeenCalledTimes(1);
    expect(onMove).not.toHaveBeenCalled();
  });

  it('returns a lifted marker to its position after a long press', () => {
    render(createMapWithMarker({ onDragEnd: jest.fn() }));

    dragMarker([40]);

    expect(nativeCommands.setCoordinates).toHaveBeenCalledWith({
      latitude: 0,
      longitude: 0,
    });
  });

  it('reports a drag that returns to its origin as a move', () => {
    const onDragEnd = jest.fn();
    render(createMapWithMarker({ onDragEnd }));

    dragMarker([40, 80, 41]);

    expect(onDragEnd).toHaveBeenCalledWith({
      lat: 41 * DEGREES_PER_POINT,
      lng: 0,
    });
  });
});
