import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  getRouteSummary,
  openBlankEditor,
  tapMap,
} from '../../../test/editorActions';

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(eventName, {}));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('hides the toolbar to leave room for the name field above the keyboard', async () => {
  await openBlankEditor();

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByLabelText('Map layers')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Route name')).toBeOnTheScreen();
});

it('adds no point for the map tap that dismisses the keyboard', async () => {
  await openBlankEditor();
  emitKeyboardEvent('keyboardDidShow');

  tapMap({ lat: 0, lng: 0 });

  expect(getRouteSummary()).toHaveTextContent(/0 points/);
});

it('says that search needs a connection before the user opens it', async () => {
  const phone = await openBlankEditor();

  act(() => phone.networkStatus.setConnected(false));

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
