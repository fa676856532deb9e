import { NativeModules } from 'react-native';
import type * as Adapter from './shareSheet';

const open = jest.fn();
NativeModules.RNShare = { open, getConstants: () => ({}) };
// The library reads its native module while it loads.
const { shareSheet } = jest.requireActual<typeof Adapter>('./shareSheet');

const FILE = {
  uri: 'file:///cache/Ridge.gpx',
  mimeType: 'application/gpx+xml',
};

it('shares the file with its media type', async () => {
  open.mockResolvedValue({ success: true, message: 'OK' });

  await shareSheet.shareFile(FILE);

  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: [FILE.uri], type: FILE.mimeType }),
  );
});

it.each([
  { success: true, expectedOutcome: 'shared' },
  { success: false, expectedOutcome: 'cancelled' },
])(
  'reports success $success as $expectedOutcome',
  async ({ success, expectedOutcome }) => {
    open.mockResolvedValue({ success, message: '' });

    expect(await shareSheet.shareFile(FILE)).toBe(expectedOutcome);
  },
);
