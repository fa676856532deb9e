import type { Listener, Unsubscribe } from './Emitter';

/** A file from outside the app. `FileSystem` can read its `uri`. */
export interface ExternalDocument {
  uri: string;
  fileName: string;
}

export interface DocumentSource {
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickDocument(): Promise<ExternalDocument | null>;
  /** Reports files that other apps open in Waylark, including the one that launched it. */
  onDocumentOpen(listener: Listener<ExternalDocument>): Unsubscribe;
}
