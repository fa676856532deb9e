import { v4 as createUuid } from 'uuid';
import type {
  DocumentSource,
  ExternalDocument,
} from '../../src/services/DocumentSource';
import type { ShareSheet } from '../../src/services/ShareSheet';
import type { FakeFileSystem } from '../../test/fakes/FakeFileSystem';

/** Sharing a file downloads it. */
export function createBrowserShareSheet(
  fileSystem: FakeFileSystem,
): ShareSheet {
  return {
    async shareFile({ uri, mimeType }) {
      const bytes = new Uint8Array(await fileSystem.readAllBytes(uri));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
      URL.revokeObjectURL(link.href);
      return 'shared';
    },
  };
}

/** A file dropped on the page stands for a file that another app opens in Waylark. */
export function createBrowserDocumentSource(
  fileSystem: FakeFileSystem,
): DocumentSource {
  async function addDocument(file: File): Promise<ExternalDocument> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {
      // As on a phone, each document gets a new URI, which the app uses as a query key.
      uri: fileSystem.addExternalFile(createUuid(), bytes),
      fileName: file.name,
    };
  }

  return {
    async pickDocument() {
      const file = await pickFile();
      return file ? addDocument(file) : null;
    },
    onDocumentOpen(listener) {
      function handleDrag(event: DragEvent): void {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (event.type === 'drop' && file) {
          void addDocument(file).then(listener);
        }
      }
      window.addEventListener('dragover', handleDrag);
      window.addEventListener('drop', handleDrag);
      return () => {
        window.removeEventListener('dragover', handleDrag);
        window.removeEventListener('drop', handleDrag);
      };
    },
  };
}

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
