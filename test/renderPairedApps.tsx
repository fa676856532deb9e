import { act, render, screen, within } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { App } from '../App';
import { createWatchLink } from '../src/lib/sync/createWatchLink';
import { WatchRuntimeHost } from '../src/lib/WatchRuntimeHost';
import type { LinkStatus } from '../src/services/LinkTransport';
import { WatchApp } from '../WatchApp';
import { configureTestUi } from './configureTestUi';
import { createTestPhone, type PhoneData } from './createTestPhone';
import { createTestWatch } from './createTestWatch';
import { createFakeTransportPair } from './fakes/FakeLinkTransport';
import { fakeMapRenderer } from './fakes/fakeMapRenderer';
import { flushUpdates } from './flushUpdates';

/** Launches both apps side by side, joined by the real link over a fake transport. */
export async function renderPairedApps(phoneData: PhoneData) {
  const phone = await createTestPhone(phoneData);
  const watch = await createTestWatch();
  const { channel, phoneTransport, watchTransport } = createFakeTransportPair();
  const phoneServices = {
    ...phone,
    mapRenderer: fakeMapRenderer,
    watchLink: createWatchLink(phoneTransport),
  };
  const watchHost = WatchRuntimeHost.start({
    ...watch,
    watchLink: createWatchLink(watchTransport),
  });

  configureTestUi();
  AppState.currentState = 'active';
  render(
    <View>
      <View testID="phone">
        <App services={phoneServices} />
      </View>
      <View testID="watch">
        <WatchApp host={watchHost} />
      </View>
    </View>,
  );
  await flushUpdates();

  return {
    phone,
    watch,
    channel,
    phoneScreen: within(screen.getByTestId('phone')),
    watchScreen: within(screen.getByTestId('watch')),
    setLinkStatus: async (status: LinkStatus) => {
      act(() => channel.setStatus(status));
      await flushUpdates();
    },
  };
}
