import {
  drawShortRoute,
  getRouteSummary,
  openBlankEditor,
  typeText,
} from '../editorActions';
import { pressControl } from '../pressControl';

it('shows 1.11 km for checkpoints at (0, 0) and (0, 0.01)', async () => {
  await openBlankEditor();

  drawShortRoute();

  expect(getRouteSummary()).toHaveTextContent(/^1\.11 km/);
});

it('shows 0.69 mi for that route after switching to miles', async () => {
  await openBlankEditor();
  drawShortRoute();
  await typeText('Route name', 'Equator');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Settings');
  await pressControl('Miles', 'radio');
  await pressControl('Back');
  await pressControl(/Equator/);
  await pressControl('Edit');

  expect(getRouteSummary()).toHaveTextContent(/^0\.69 mi/);
});
