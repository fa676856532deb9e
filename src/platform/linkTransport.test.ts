import { linkTransport } from './linkTransport';
import NativeWatchLink from './specs/NativeWatchLink';

jest.mock('./specs/NativeWatchLink', () => ({
  getStatus: jest.fn(),
  onStatusChange: jest.fn(),
}));

const nativeModule = jest.mocked(NativeWatchLink);

it('reads the native status', async () => {
  nativeModule.getStatus.mockResolvedValue('appNotInstalled');

  expect(await linkTransport.getStatus()).toBe('appNotInstalled');
});

it('rejects a native status that is not a LinkStatus', async () => {
  nativeModule.getStatus.mockResolvedValue('CONNECTED');

  await expect(linkTransport.getStatus()).rejects.toThrow('Invalid option');
});

it('forwards a status change', async () => {
  const listener = jest.fn();
  linkTransport.onStatusChange(listener);
  const [emitStatus] = nativeModule.onStatusChange.mock.calls[0];

  await emitStatus('connected');

  expect(listener).toHaveBeenCalledWith('connected');
});
