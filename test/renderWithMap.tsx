import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BackButtonContext } from '../src/components/common/useBackPress';
import { RuntimeProvider } from '../src/context/RuntimeContext';
import { i18n } from '../src/i18n/i18n';
import type { MapMarkerProps } from '../src/services/MapRenderer';
import { configureTestUi } from './configureTestUi';
import { startTestPhone } from './createTestPhone';
import { fakeMapRenderer } from './fakes/fakeMapRenderer';

/** Renders a map component outside the app. `renderMarker` records each render of a marker. */
export async function renderWithMap(element: ReactElement) {
  configureTestUi();
  const { phone, runtime } = await startTestPhone();
  const renderMarker = jest.fn((props: MapMarkerProps) => (
    <fakeMapRenderer.Marker {...props} />
  ));
  const mapRuntime = {
    ...runtime,
    mapRenderer: { ...fakeMapRenderer, Marker: renderMarker },
  };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <BackButtonContext value={phone.backButton}>
            <RuntimeProvider runtime={mapRuntime}>{children}</RuntimeProvider>
          </BackButtonContext>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }
  render(element, { wrapper: Providers });
  return { phone, renderMarker };
}
