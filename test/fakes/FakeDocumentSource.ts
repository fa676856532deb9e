import type {
  DocumentSource,
  ExternalDocument,
} from '../../src/services/DocumentSource';
import { Emitter } from '../../src/services/Emitter';

export class FakeDocumentSource implements DocumentSource {
  /** What the picker returns. Null stands for Cancel. */
  pickedDocument: ExternalDocument | null = null;
  private readonly openedDocuments = new Emitter<ExternalDocument>();

  readonly onDocumentOpen = this.openedDocuments.subscribe;
  readonly openDocument = this.openedDocuments.emit;

  pickDocument() {
    return Promise.resolve(this.pickedDocument);
  }
}
