import { NativeModules } from 'react-native';
import type * as Adapter from './createNetworkStatus';

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The library reads its native module while it loads.
const { createNetworkStatus } = jest.requireActual<typeof Adapter>(
  './createNetworkStatus',
);

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

beforeEach(() => {
  jest.useFakeTimers();
});

async function observeConnection(isConnected: boolean | null) {
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  const listener = jest.fn();
  const unsubscribe = createNetworkStatus().onConnectionChange(listener);
  await jest.advanceTimersByTimeAsync(120_000);
  unsubscribe();
  return listener;
}

it('contacts no server while connected', async () => {
  await observeConnection(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  { isConnected: true, expectedValue: true },
  { isConnected: false, expectedValue: false },
  { isConnected: null, expectedValue: true },
])(
  'reports the native state $isConnected as $expectedValue',
  async ({ isConnected, expectedValue }) => {
    const listener = await observeConnection(isConnected);

    expect(listener).toHaveBeenLastCalledWith(expectedValue);
  },
);
