import { SaxesParser } from 'saxes';
import { GpxDocumentBuilder } from './GpxDocumentBuilder';
import { GpxError } from './GpxError';
import type { GpxDocument } from './types';

const ROOT_END_TAG = /[/:]gpx>\s*$/;

/** Reads GPX 1.0 or 1.1 from consecutive chunks of text. Both methods throw `GpxError`. */
export class GpxReader {
  // Namespace processing is off: real files use prefixes that they never declare.
  private readonly parser = new SaxesParser({ xmlns: false });
  private readonly builder = new GpxDocumentBuilder();
  private elementText = '';
  private lastChunk = '';
  private hasRoot = false;
  private isAtEnd = false;

  constructor() {
    const appendText = (text: string): void => {
      this.elementText += text;
    };
    this.parser.on('text', appendText);
    this.parser.on('cdata', appendText);
    this.parser.on('opentag', ({ name, attributes }) => {
      const localName = name.slice(name.indexOf(':') + 1);
      if (!this.hasRoot) {
        this.openRoot(localName);
      }
      this.elementText = '';
      this.builder.openElement(localName, attributes);
    });
    this.parser.on('closetag', () =>
      this.builder.closeElement(this.elementText),
    );
    this.parser.on('doctype', assertNoEntityDeclaration);
    this.parser.on('error', error => {
      throw this.convertXmlError(error);
    });
  }

  readChunk(text: string): void {
    // XML forbids white space before its declaration, but server templates often emit some.
    const chunk = this.lastChunk === '' ? text.trimStart() : text;
    if (chunk !== '') {
      this.lastChunk = chunk;
      this.parser.write(chunk);
    }
  }

  finishDocument(): GpxDocument {
    if (this.lastChunk === '') {
      throw new GpxError('empty', 'the file is empty');
    }
    this.isAtEnd = true;
    this.parser.close();
    return this.builder.document;
  }

  private openRoot(localName: string): void {
    if (localName !== 'gpx') {
      throw new GpxError(
        'notGpx',
        `the file is not GPX: its root element is <${localName}>`,
      );
    }
    this.hasRoot = true;
  }

  private convertXmlError({ message }: Error): GpxError {
    // An unescaped "&" consumes the rest of a complete file, so it also fails only at the end.
    if (this.isAtEnd && !ROOT_END_TAG.test(this.lastChunk)) {
      return new GpxError('truncated', `the file is truncated: ${message}`);
    }
    return this.hasRoot
      ? new GpxError('malformed', `the file is malformed XML: ${message}`)
      : new GpxError('notGpx', `the file is not GPX: ${message}`);
  }
}

function assertNoEntityDeclaration(doctype: string): void {
  if (doctype.includes('<!ENTITY')) {
    throw new GpxError(
      'entityDeclaration',
      'the DOCTYPE has an entity declaration, which is never expanded',
    );
  }
}
