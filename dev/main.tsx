import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { openStorages } from './data/openStorages';
import { PreviewPage } from './page/PreviewPage';
import { parsePreviewOptions } from './previewOptions';
import { createDevices } from './services/createDevices';

async function loadPage(): Promise<ReactElement> {
  const url = new URL(window.location.href);
  const options = parsePreviewOptions(url.searchParams);
  // A reload keeps the changes that were made to a data set.
  url.searchParams.delete('data');
  window.history.replaceState(null, '', url);

  const [storages] = await Promise.all([
    openStorages(options.data),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  return <PreviewPage devices={createDevices(storages)} options={options} />;
}

const root = createRoot(document.getElementById('root') as HTMLElement);
loadPage().then(
  page => root.render(page),
  (error: unknown) => {
    root.render(<p className="startup">{String(error)}</p>);
    window.reportError(error);
  },
);
