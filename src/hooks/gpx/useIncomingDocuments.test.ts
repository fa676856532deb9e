import { act, screen } from '@testing-library/react-native';
import type { TestPhone } from '../../../test/createTestPhone';
import {
  drawShortRoute,
  getRouteSummary,
  openBlankEditor,
} from '../../../test/editorActions';
import {
  createGpx,
  createGpxTrack,
  createZigzag,
} from '../../../test/factories/gpx';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';

async function openDocument({ documentSource, fileSystem }: TestPhone) {
  const fileName = 'race.gpx';
  const uri = fileSystem.addExternalFile(
    fileName,
    createGpx(createGpxTrack([createZigzag(5, 50)])),
  );
  act(() => documentSource.openDocument({ fileName, uri }));
  await flushUpdates();
}

it('closes a confirmation that belongs to the covered screen', async () => {
  const phone = await openBlankEditor();
  drawShortRoute();
  await pressControl('Close editor');

  await openDocument(phone);

  expect(screen.queryByText('Discard this route?')).toBeNull();
});

it('returns to the covered draft when the imported route is deleted', async () => {
  const phone = await openBlankEditor();
  drawShortRoute();
  await openDocument(phone);
  await pressControl('Save route');

  await pressControl('Delete route');
  await pressControl('Delete');

  expect(getRouteSummary()).toHaveTextContent(/2 points/);
});
