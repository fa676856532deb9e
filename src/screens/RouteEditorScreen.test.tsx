import { fireEvent, screen } from '@testing-library/react-native';
import {
  drawShortRoute,
  getRouteSummary,
  openBlankEditor,
  openRouteEditor,
  readStoredRoutes,
  saveAndReadRoute,
  tapMap,
  typeText,
} from '../../test/editorActions';
import { createRoute } from '../../test/factories/routes';
import { flushUpdates } from '../../test/flushUpdates';
import { pressControl } from '../../test/pressControl';

async function addMarker(lng: number) {
  await pressControl('Marker', 'radio');
  tapMap({ lat: 0, lng });
  await pressControl('Add marker');
}

describe('saving', () => {
  it('prefills the name with the date', async () => {
    await openBlankEditor();

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue(
      /^Route (9 Jan|Jan 9)$/,
    );
  });

  it('stores a point of each kind in the order of the taps', async () => {
    const phone = await openBlankEditor();
    tapMap({ lat: 0, lng: 0 });
    await pressControl('Waypoint', 'radio');
    tapMap({ lat: 0, lng: 0.01 });
    await addMarker(0.02);

    const route = await saveAndReadRoute(phone);

    expect(route?.points).toMatchObject([
      { order: 0, kind: 'checkpoint', lng: 0 },
      { order: 1, kind: 'waypoint', lng: 0.01 },
      { order: 2, kind: 'marker', lng: 0.02, emoji: '💧' },
    ]);
  });

  it('opens Route detail', async () => {
    await openBlankEditor();
    drawShortRoute();
    await typeText('Route name', 'Equator');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Equator' })).toBeOnTheScreen();
  });

  it.each([
    ['new', () => openBlankEditor()],
    ['saved', () => openRouteEditor(createRoute())],
  ])(
    'removes the editor of a %s route from the stack',
    async (_, openEditor) => {
      await openEditor();
      drawShortRoute();
      await pressControl('Save');

      await pressControl('Back');

      expect(screen.getByRole('heading', { name: 'Routes' })).toBeOnTheScreen();
    },
  );

  it('stores one route for a double tap', async () => {
    const phone = await openBlankEditor();
    drawShortRoute();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readStoredRoutes(phone)).toHaveLength(1);
  });

  it('updates a saved route in place', async () => {
    const route = createRoute();
    const phone = await openRouteEditor(route);
    await pressControl('Loop back to start', 'switch');

    await pressControl('Save');

    expect(await readStoredRoutes(phone)).toMatchObject([
      { id: route.id, loop: true },
    ]);
  });

  it('explains that markers alone are not a route', async () => {
    await openBlankEditor();
    await addMarker(0);
    await addMarker(0.01);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /needs a checkpoint or a waypoint/,
    );
  });

  it('explains that a route needs a name', async () => {
    await openRouteEditor(createRoute());
    await typeText('Route name', '  ');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a name/);
  });
});

describe('saving on a full disk', () => {
  /** Forty points overflow a database page, so storing them needs a new one. */
  async function saveOnFullDisk() {
    const phone = await openBlankEditor();
    for (let index = 0; index < 40; index += 1) {
      tapMap({ lat: 0, lng: index / 1000 });
    }
    phone.storage.setDiskFull(true);
    await pressControl('Save');
    return phone;
  }

  it('shows "Storage full" and stores nothing', async () => {
    const phone = await saveOnFullDisk();

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(await readStoredRoutes(phone)).toEqual([]);
  });

  it('keeps the draft for another attempt', async () => {
    const phone = await saveOnFullDisk();
    phone.storage.setDiskFull(false);

    const route = await saveAndReadRoute(phone);

    expect(route?.points).toHaveLength(40);
  });
});

describe('closing', () => {
  it('does not ask when every change was undone', async () => {
    await openBlankEditor();
    tapMap({ lat: 0, lng: 0 });
    await pressControl('Undo last change');

    await pressControl('Close editor');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('asks when only the name has changed', async () => {
    await openRouteEditor(createRoute());
    await typeText('Route name', 'Canal Run');

    await pressControl('Close editor');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the draft when the user keeps editing', async () => {
    await openBlankEditor();
    drawShortRoute();
    await pressControl('Close editor');

    await pressControl('Keep editing');

    expect(getRouteSummary()).toHaveTextContent(/2 points/);
  });

  it('removes the Undo offer of a deleted point', async () => {
    await openRouteEditor(createRoute());
    fireEvent(screen.getByLabelText('Finish'), 'longPress');
    await pressControl('Close editor');

    await pressControl('Discard');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('leaves without saving when the user discards', async () => {
    await openBlankEditor();
    drawShortRoute();
    await pressControl('Close editor');

    await pressControl('Discard');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});
