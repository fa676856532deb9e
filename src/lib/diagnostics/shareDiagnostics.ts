import type { PhoneRuntime } from '../phoneRuntime';

const FILE_NAME = 'waylark-diagnostics.txt';

export async function shareDiagnostics({
  appVersion,
  diagnostics,
  fileSystem,
  shareSheet,
}: PhoneRuntime): Promise<void> {
  const lines = diagnostics
    .getEntries()
    .map(({ loggedAt, event, cause }) =>
      cause === null
        ? `${loggedAt} ${event}`
        : `${loggedAt} ${event} (${cause})`,
    );
  const uri = await fileSystem.writeCacheFile(
    FILE_NAME,
    [`Waylark ${appVersion}`, ...lines, ''].join('\n'),
  );
  await shareSheet.shareFile({ uri, mimeType: 'text/plain' });
}
