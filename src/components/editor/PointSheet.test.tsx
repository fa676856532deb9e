import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCameraRegion,
  getRouteSummary,
  openRouteEditor,
  pressSystemBack,
  saveAndReadRoute,
  tapMap,
  typeText,
} from '../../../test/editorActions';
import { createRoute } from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';

async function openPoint(title: string) {
  const phone = await openRouteEditor(createRoute());
  fireEvent.press(screen.getByLabelText(title));
  return phone;
}

async function openNewMarker() {
  const phone = await openRouteEditor(createRoute());
  await pressControl('Marker', 'radio');
  tapMap({ lat: 0.001, lng: 0.005 });
  return phone;
}

describe('editing a point', () => {
  it('changes its kind and label', async () => {
    const phone = await openPoint('Finish');

    await pressControl('Waypoint', 'radio');
    await typeText('Label (optional)', 'Gate');
    await pressControl('Done');

    expect((await saveAndReadRoute(phone))?.points[1]).toMatchObject({
      kind: 'waypoint',
      label: 'Gate',
    });
  });

  it('moves the point and the camera to typed coordinates', async () => {
    await openPoint('Finish');

    await typeText('Coordinates', '0, 0.02');
    await pressControl('Done');

    expect(getRouteSummary()).toHaveTextContent(/2\.22 km/);
    expect(getCameraRegion()).toMatchObject({ lat: 0, lng: 0.02 });
  });

  it('explains invalid coordinates', async () => {
    await openPoint('Finish');

    await typeText('Coordinates', '95, 0');
    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /latitude and longitude/,
    );
  });

  it('adds no undo step when nothing was changed', async () => {
    await openPoint('Finish');

    await pressControl('Done');

    expect(screen.getByLabelText('Undo last change')).toBeDisabled();
  });

  it('deletes the point', async () => {
    await openPoint('Finish');

    await pressControl('Delete point');

    expect(getRouteSummary()).toHaveTextContent(/1 point$/);
  });

  it('closes the sheet, not the editor, on the system back action', async () => {
    const phone = await openPoint('Finish');

    pressSystemBack(phone);

    expect(screen.queryByText('Edit point')).not.toBeOnTheScreen();
    expect(getRouteSummary()).toBeOnTheScreen();
  });
});

describe('inserting after a point', () => {
  it('inserts taps in order until Done', async () => {
    const phone = await openPoint('Start');
    await pressControl('Insert after');

    tapMap({ lat: 0, lng: 0.002 });
    tapMap({ lat: 0, lng: 0.004 });
    await pressControl('Done');
    tapMap({ lat: 0, lng: 0.02 });

    const route = await saveAndReadRoute(phone);
    expect(route?.points.map(({ lng }) => lng)).toEqual([
      0, 0.002, 0.004, 0.01, 0.02,
    ]);
  });

  it('continues after an inserted point is undone', async () => {
    const phone = await openPoint('Start');
    await pressControl('Insert after');
    tapMap({ lat: 0, lng: 0.002 });
    await pressControl('Undo last change');

    tapMap({ lat: 0, lng: 0.004 });

    const route = await saveAndReadRoute(phone);
    expect(route?.points.map(({ lng }) => lng)).toEqual([0, 0.004, 0.01]);
  });
});

describe('a new marker', () => {
  it('is not added after Cancel', async () => {
    await openNewMarker();

    await pressControl('Cancel');

    expect(getRouteSummary()).toHaveTextContent(/2 points/);
  });

  it('keeps a typed label unless the user agrees to discard it', async () => {
    const phone = await openNewMarker();
    await typeText('Label (optional)', 'Spring');

    pressSystemBack(phone);
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Spring')).toBeOnTheScreen();
  });

  it('takes an emoji from the full set', async () => {
    const phone = await openNewMarker();
    await pressControl('All emoji');

    await typeText('Search emoji', 'hiking');
    await pressControl('🥾', 'radio');
    await pressControl('Add marker');

    expect((await saveAndReadRoute(phone))?.points[2].emoji).toBe('🥾');
  });

  it('lists the emoji of a chosen group', async () => {
    await openNewMarker();
    await pressControl('All emoji');

    await pressControl('Food', 'radio');

    expect(screen.getByText('🍉')).toBeOnTheScreen();
  });

  it('says so when no emoji matches', async () => {
    await openNewMarker();
    await pressControl('All emoji');

    await typeText('Search emoji', 'qqq');

    expect(screen.getByText('No emoji found')).toBeOnTheScreen();
  });

  it('returns from the full set on the system back action', async () => {
    const phone = await openNewMarker();
    await pressControl('All emoji');

    pressSystemBack(phone);

    expect(screen.getByText('New marker')).toBeOnTheScreen();
  });
});
