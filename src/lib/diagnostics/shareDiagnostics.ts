import { shareTextFile } from '../files/shareTextFile';
import type { PhoneRuntime } from '../phoneRuntime';
import type { DiagnosticsEntry } from './DiagnosticsLog';

export async function shareDiagnostics(runtime: PhoneRuntime): Promise<void> {
  const lines = [
    `Waylark ${runtime.appVersion}`,
    ...runtime.diagnostics.getEntries().map(formatEntry),
  ];
  await shareTextFile(runtime, {
    fileName: 'waylark-diagnostics.txt',
    mimeType: 'text/plain',
    writeContent: appendText => appendText(`${lines.join('\n')}\n`),
  });
}

function formatEntry({ loggedAt, event, cause }: DiagnosticsEntry): string {
  return cause === null
    ? `${loggedAt} ${event}`
    : `${loggedAt} ${event} (${cause})`;
}
