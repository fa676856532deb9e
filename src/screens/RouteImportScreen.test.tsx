import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import {
  createGpx,
  createGpxPoint,
  createGpxTrack,
  createLinePoints,
  createZigzag,
} from '../../test/factories/gpx';
import { flushUpdates } from '../../test/flushUpdates';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

const LINE = createLinePoints([0, 0], [500, 1], [1000, 0]);
const RIDGE_TRACK = createGpxTrack([LINE], 'Ridge');
const RIDGE_GPX = createGpx(RIDGE_TRACK);
const TWO_LINES_GPX = createGpx(
  RIDGE_TRACK +
    createGpxTrack([createLinePoints([0, 5000], [3000, 5000])], 'Valley'),
);

async function launchWithFile(
  content: string | Uint8Array,
  fileName = 'race.gpx',
) {
  const phone = await createTestPhone();
  const document = {
    fileName,
    uri: phone.fileSystem.addExternalFile(fileName, content),
  };
  phone.documentSource.pickedDocument = document;
  await renderPhoneApp(phone);
  return { phone, document };
}

async function chooseFile() {
  await pressControl('Import GPX');
  await pressControl('Choose a file');
}

async function previewFile(content: string | Uint8Array, fileName?: string) {
  const { phone } = await launchWithFile(content, fileName);
  await chooseFile();
  return phone;
}

describe('preview', () => {
  it('shows the length of the file beside that of the route', async () => {
    await previewFile(RIDGE_GPX);

    expect(screen.getByLabelText('Route 1.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('In the file 1.00 km')).toBeOnTheScreen();
  });

  it('says that the line was simplified', async () => {
    await previewFile(RIDGE_GPX);

    expect(screen.getByText('Simplified from 3 points')).toBeOnTheScreen();
  });

  it('lists the markers', async () => {
    const waypoint = createGpxPoint(
      'wpt',
      LINE[1],
      '<name>Tap</name><sym>Water</sym>',
    );

    await previewFile(createGpx(waypoint + RIDGE_TRACK));

    expect(screen.getByText('💧 Tap')).toBeOnTheScreen();
  });

  it('suggests the file name when the file has no name inside', async () => {
    await previewFile(createGpx(createGpxTrack([LINE])), 'Spring 10K.GPX');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue(
      'Spring 10K',
    );
  });

  it('preselects the longest of several lines', async () => {
    await previewFile(TWO_LINES_GPX);

    expect(
      screen.getByRole('radio', { name: '3.00 km · Valley' }),
    ).toBeChecked();
  });

  it('shows the line that the user chooses', async () => {
    await previewFile(TWO_LINES_GPX);

    await pressControl('1.00 km · Ridge', 'radio');

    expect(screen.getByLabelText('Route 1.00 km')).toBeOnTheScreen();
  });

  it('opens for a file from another app', async () => {
    const { phone, document } = await launchWithFile(RIDGE_GPX);

    act(() => phone.documentSource.openDocument(document));
    await flushUpdates();

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Ridge');
  });
});

describe('saving', () => {
  it('opens the new route under the typed name', async () => {
    await previewFile(RIDGE_GPX);
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Race day');

    await pressControl('Save route');

    expect(
      await screen.findByRole('heading', { name: 'Race day' }),
    ).toBeOnTheScreen();
  });

  it('stores each part of a split line', async () => {
    await previewFile(
      createGpx(createGpxTrack([createZigzag(600, 40)], 'Tour')),
    );

    await pressControl('Save 2 routes');
    await pressControl('Back');

    expect(
      screen.getAllByRole('button', { name: /Tour \([12]\/2\)/ }),
    ).toHaveLength(2);
  });

  it('needs a name', async () => {
    await previewFile(RIDGE_GPX);

    fireEvent.changeText(screen.getByLabelText('Route name'), ' ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A route needs a name.',
    );
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('keeps the preview when storage is full', async () => {
    const phone = await previewFile(RIDGE_GPX);
    phone.storage.writeError = new Error('database or disk is full');

    await pressControl('Save route');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
  });

  it('asks before a typed name is discarded', async () => {
    await previewFile(RIDGE_GPX);
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Race day');

    await pressControl('Back');

    expect(screen.getByText('Discard this route?')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it.each([
    ['This file is empty', ''],
    ['This file is incomplete', RIDGE_GPX.slice(0, -20)],
    ['This isn’t a GPX file', '<kml></kml>'],
    ['This file is damaged', '<gpx><trk></gpx>'],
    [
      'This file isn’t UTF-8 text',
      Buffer.from(`\uFEFF${RIDGE_GPX}`, 'utf16le'),
    ],
    ['Not enough points', createGpx('')],
  ])('refuses with "%s"', async (expectedTitle, content) => {
    await previewFile(content);

    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  it('says when the file cannot be opened', async () => {
    const { phone, document } = await launchWithFile(RIDGE_GPX);
    await phone.fileSystem.deleteFile(document.uri);

    await chooseFile();

    expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
  });

  it('says when the picker fails', async () => {
    const { phone } = await launchWithFile(RIDGE_GPX);
    jest
      .spyOn(phone.documentSource, 'pickDocument')
      .mockRejectedValue(new Error('ENOENT'));

    await chooseFile();

    expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
  });

  it('keeps the preview when the picker is cancelled', async () => {
    const phone = await previewFile(RIDGE_GPX);
    phone.documentSource.pickedDocument = null;

    await pressControl('Change');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Ridge');
  });

  it('reads no further chunk after Cancel', async () => {
    const { phone } = await launchWithFile(' '.repeat(1_000_000));
    const readBytes = jest
      .spyOn(phone.fileSystem, 'readBytes')
      .mockImplementation(
        () =>
          new Promise(resolve =>
            setTimeout(() => resolve(Buffer.from(' ')), 1000),
          ),
      );
    await chooseFile();

    await pressControl('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(readBytes).toHaveBeenCalledTimes(1);
    expect(screen.getByText('No file chosen')).toBeOnTheScreen();
  });
});
