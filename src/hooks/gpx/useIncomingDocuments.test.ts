import { screen } from '@testing-library/react-native';
import {
  drawShortRoute,
  getRouteSummary,
  openBlankEditor,
} from '../../../test/editorActions';
import { openIncomingGpx } from '../../../test/openIncomingGpx';
import { pressControl } from '../../../test/pressControl';

it('closes a confirmation that belongs to the covered screen', async () => {
  const phone = await openBlankEditor();
  drawShortRoute();
  await pressControl('Close editor');

  await openIncomingGpx(phone);

  expect(screen.queryByText('Discard this route?')).toBeNull();
});

it('returns to the covered draft when the imported route is deleted', async () => {
  const phone = await openBlankEditor();
  drawShortRoute();
  await openIncomingGpx(phone);
  await pressControl('Save route');

  await pressControl('Delete route');
  await pressControl('Delete');

  expect(getRouteSummary()).toHaveTextContent(/2 points/);
});
