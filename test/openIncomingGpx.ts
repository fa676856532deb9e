import { act } from '@testing-library/react-native';
import type { TestPhone } from './createTestPhone';
import { createGpx, createGpxTrack, createZigzag } from './factories/gpx';
import { flushUpdates } from './flushUpdates';

/** Opens a valid GPX file in the rendered app, as another app does. */
export async function openIncomingGpx({
  documentSource,
  fileSystem,
}: TestPhone) {
  const fileName = 'race.gpx';
  const gpx = createGpx(createGpxTrack([createZigzag(5, 50)]));
  const uri = fileSystem.addExternalFile(fileName, gpx);
  act(() => documentSource.openDocument({ fileName, uri }));
  await flushUpdates();
}
