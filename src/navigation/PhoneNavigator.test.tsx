import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createTestPhone } from '../../test/createTestPhone';
import { openBlankEditor } from '../../test/editorActions';
import { openIncomingGpx } from '../../test/openIncomingGpx';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';

async function openDocumentAboveSheet() {
  const phone = await openBlankEditor();
  await pressControl('Map layers');
  await openIncomingGpx(phone);
  return phone;
}

it('does not let a sheet of a covered screen intercept the back action', async () => {
  const phone = await openDocumentAboveSheet();

  expect(phone.backButton.isIntercepted).toBe(false);
});

it('lets a sheet intercept the back action once its screen is uncovered', async () => {
  const phone = await openDocumentAboveSheet();

  await pressControl('Back');

  expect(phone.backButton.isIntercepted).toBe(true);
});

it('limits the iOS back swipe to the edge of the screen', async () => {
  await renderPhoneApp(await createTestPhone());

  const { props } = screen.UNSAFE_getByType(ScreenStackItem);

  expect(props.fullScreenSwipeEnabled).toBe(false);
});
