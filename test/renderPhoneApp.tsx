import { render } from '@testing-library/react-native';
import { App } from '../App';
import type { PhoneServices } from '../src/services/AppServices';
import { configureTestUi } from './configureTestUi';
import { fakeMapRenderer } from './fakes/fakeMapRenderer';
import { flushUpdates } from './flushUpdates';

/** Launches the phone app and waits for its first screen. */
export async function renderPhoneApp(services: PhoneServices) {
  configureTestUi();
  const view = render(
    <App services={{ ...services, mapRenderer: fakeMapRenderer }} />,
  );
  await flushUpdates();
  return view;
}
