import { screen } from '@testing-library/react-native';
import { openBlankEditor, tapMap, typeText } from '../editorActions';
import { pressControl } from '../pressControl';
import { renderPhoneApp } from '../renderPhoneApp';

it('shows a marker with its emoji and label after saving and reopening the app', async () => {
  const phone = await openBlankEditor();
  await typeText('Route name', 'Equator');
  tapMap({ lat: 0, lng: 0 });
  await pressControl('Marker', 'radio');
  tapMap({ lat: 0, lng: 0.005 });
  await pressControl('⛺', 'radio');
  await typeText('Label (optional)', 'Water');
  await pressControl('Add marker');
  await pressControl('Save');

  screen.unmount();
  await renderPhoneApp(phone);
  await pressControl(/Equator/);
  await pressControl('Edit');

  expect(screen.getByLabelText('Water')).toHaveTextContent(/⛺\s*Water/);
});
