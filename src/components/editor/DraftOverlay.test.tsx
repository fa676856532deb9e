import { fireEvent, screen } from '@testing-library/react-native';
import {
  getRouteSummary,
  openBlankEditor,
  openRouteEditor,
  saveAndReadRoute,
  tapMap,
} from '../../../test/editorActions';
import {
  createCheckpoint,
  createPosition,
  createRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { fakeMapRenderer } from '../../../test/fakes/fakeMapRenderer';
import { pressControl } from '../../../test/pressControl';
import type { MapMarkerProps } from '../../services/MapRenderer';

function firePinEvent(title: string, eventName: string, lng?: number) {
  fireEvent(screen.getByLabelText(title), eventName, { lat: 0, lng });
}

function createFullRoute() {
  return createRoute({
    points: Array.from({ length: 500 }, (_, index) =>
      createWaypoint(createPosition(index * 10, (index % 20) * 200)),
    ),
  });
}

/** Records the title of a pin each time it renders. */
function spyOnPinRenders() {
  const renderMarker = jest.spyOn(
    fakeMapRenderer as { Marker: (props: MapMarkerProps) => unknown },
    'Marker',
  );
  return {
    clearTitles: () => renderMarker.mockClear(),
    // Markers without a label are the line's chevrons.
    listTitles: () =>
      renderMarker.mock.calls.flatMap(
        ([props]) => props.accessibilityLabel ?? [],
      ),
  };
}

describe('adding points', () => {
  it('shows a hint on the empty map', async () => {
    await openBlankEditor();

    expect(
      screen.getByText('Tap the map to start your route'),
    ).toBeOnTheScreen();
  });

  it('adds the way back when Loop is on', async () => {
    await openRouteEditor(createRoute());

    await pressControl('Loop back to start', 'switch');

    expect(getRouteSummary()).toHaveTextContent(/2\.22 km/);
  });

  it('redoes an undone point', async () => {
    await openRouteEditor(createRoute());
    tapMap({ lat: 0, lng: 0.03 });
    await pressControl('Undo last change');

    await pressControl('Redo last change');

    expect(getRouteSummary()).toHaveTextContent(/3\.34 km/);
  });

  it('refuses the 501st point', async () => {
    await openRouteEditor(createFullRoute());

    tapMap({ lat: 0, lng: 0.1 });

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 500 points/);
    expect(getRouteSummary()).toHaveTextContent(/500 points/);
  });
});

describe('dragging a pin', () => {
  it('updates the distance before the release', async () => {
    await openRouteEditor(createRoute());

    firePinEvent('Finish', 'drag', 0.02);

    expect(getRouteSummary()).toHaveTextContent(/2\.22 km/);
  });

  it('updates the line before the release', async () => {
    await openRouteEditor(createRoute());

    firePinEvent('Finish', 'drag', 0.02);

    expect(screen.getAllByTestId('map-polyline')[0].props).toMatchObject({
      positions: [{ lng: 0 }, { lng: 0.02 }],
    });
  });

  it('is one undo step', async () => {
    await openRouteEditor(createRoute());
    firePinEvent('Finish', 'drag', 0.02);
    firePinEvent('Finish', 'drag', 0.03);
    firePinEvent('Finish', 'dragEnd', 0.04);

    await pressControl('Undo last change');

    expect(getRouteSummary()).toHaveTextContent(/1\.11 km/);
  });

  it('clears the elevation of the moved point only', async () => {
    const points = [0, 0.01].map(lng =>
      createCheckpoint({ lng, elevationM: 30 }),
    );
    const phone = await openRouteEditor(createRoute({ points }));

    firePinEvent('Finish', 'dragEnd', 0.02);

    expect((await saveAndReadRoute(phone))?.points).toMatchObject([
      { lng: 0, elevationM: 30 },
      { lng: 0.02, elevationM: null },
    ]);
  });

  it('re-renders no other pin of a 500-point route', async () => {
    const pinRenders = spyOnPinRenders();
    await openRouteEditor(createFullRoute());
    pinRenders.clearTitles();

    firePinEvent('Start', 'drag', 0.00001);
    firePinEvent('Start', 'dragEnd', 0.00002);

    expect(screen.getAllByLabelText('Waypoint').length).toBeGreaterThan(100);
    expect(pinRenders.listTitles()).toEqual(['Start']);
  });
});

describe('holding and releasing a pin', () => {
  it('deletes its point', async () => {
    await openRouteEditor(createRoute());

    firePinEvent('Finish', 'longPress');

    expect(getRouteSummary()).toHaveTextContent(/1 point$/);
  });

  it('offers an Undo that restores the point and keeps later edits', async () => {
    const phone = await openRouteEditor(createRoute());
    firePinEvent('Start', 'longPress');
    tapMap({ lat: 0, lng: 0.02 });

    await pressControl('Undo');

    expect((await saveAndReadRoute(phone))?.points).toMatchObject([
      { lng: 0 },
      { lng: 0.01 },
      { lng: 0.02 },
    ]);
  });

  it('does not restore a point into a route that is full again', async () => {
    await openRouteEditor(createFullRoute());
    firePinEvent('Start', 'longPress');
    tapMap({ lat: 0, lng: 0.1 });

    await pressControl('Undo');

    expect(getRouteSummary()).toHaveTextContent(/500 points/);
  });
});
