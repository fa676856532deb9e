import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Linking, NativeModules, Platform } from 'react-native';
import * as fileSystemLibrary from '../../../test/fakes/fakeFileSystemLibrary';
import type { ExternalDocument } from '../../services/DocumentSource';
import type * as Adapter from './documentSource';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('../../../test/fakes/fakeFileSystemLibrary'),
);

jest.mock('../specs/NativeContentResolverAndroid', () => ({
  getByteCount: () => mockGetByteCount(),
  getDisplayName: () => Promise.resolve('Ridge Loop.gpx'),
}));

const mockGetByteCount = jest.fn<Promise<number | null>, []>();
const pick = jest.fn();
NativeModules.RNDocumentPicker = { pick };
// The picker reads its native module while it loads.
const { documentSource } =
  jest.requireActual<typeof Adapter>('./documentSource');

const linking = jest.mocked(Linking);
const CACHE_DIRECTORY = fileSystemLibrary.CachesDirectoryPath;
const SOURCE_PATH = join(CACHE_DIRECTORY, 'Crête #2.gpx');
const CONTENT_URI = `content://provider${SOURCE_PATH}`;
const FILE_URI = pathToFileURL(SOURCE_PATH).href;

beforeEach(() => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(SOURCE_PATH, '<gpx/>');
  jest.replaceProperty(Platform, 'OS', 'android');
  linking.getInitialURL.mockResolvedValue(null);
  mockGetByteCount.mockResolvedValue(null);
});

afterEach(() => rmSync(CACHE_DIRECTORY, { recursive: true }));

function waitForDocument() {
  return new Promise<ExternalDocument>(resolve =>
    documentSource.onDocumentOpen(resolve),
  );
}

function emitUrl(url: string) {
  linking.addEventListener.mock.lastCall?.[1]({ url });
}

function readDocument(document: ExternalDocument | null) {
  return (
    document && {
      fileName: document.fileName,
      text: readFileSync(fileURLToPath(document.uri), 'utf8'),
    }
  );
}

describe('pickDocument', () => {
  it('copies an Android document to a file', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'Ridge Loop.gpx' }]);

    const document = await documentSource.pickDocument();

    expect(readDocument(document)).toEqual({
      fileName: 'Ridge Loop.gpx',
      text: '<gpx/>',
    });
  });

  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentSource.pickDocument()).toBeNull();
  });

  it('resolves with null while the picker is already open', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    expect(await documentSource.pickDocument()).toBeNull();
  });

  it('keeps an old iOS document readable after an export', async () => {
    utimesSync(SOURCE_PATH, 0, 0);
    pick.mockResolvedValue([{ uri: FILE_URI, name: 'Ridge Loop.gpx' }]);
    const document = await documentSource.pickDocument();

    await fileSystem.writeCacheFile('export.gpx', '');

    expect(readDocument(document)).toMatchObject({ text: '<gpx/>' });
  });

  it('leaves no partial copy when the disk fills', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'Ridge Loop.gpx' }]);
    jest
      .spyOn(fileSystemLibrary, 'copyFile')
      .mockImplementationOnce((_uri, targetPath) => {
        writeFileSync(targetPath, '<gp');
        return Promise.reject(new Error('ENOSPC'));
      });

    await expect(documentSource.pickDocument()).rejects.toThrow('ENOSPC');

    expect(readdirSync(join(CACHE_DIRECTORY, 'documents'))).toEqual([]);
  });
});

describe('onDocumentOpen', () => {
  it('reports the document that launched the app', async () => {
    linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    const document = await waitForDocument();

    expect(readDocument(document)).toEqual({
      fileName: 'Ridge Loop.gpx',
      text: '<gpx/>',
    });
  });

  it('reports an iOS document that arrives while the app runs', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const pendingDocument = waitForDocument();

    emitUrl(FILE_URI);

    expect(readDocument(await pendingDocument)).toEqual({
      fileName: 'Crête #2.gpx',
      text: '<gpx/>',
    });
  });

  it('removes the copy that iOS made', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    linking.getInitialURL.mockResolvedValue(FILE_URI);

    await waitForDocument();

    expect(existsSync(SOURCE_PATH)).toBe(false);
  });

  it('ignores a file URI on Android', async () => {
    const pendingDocument = waitForDocument();

    emitUrl(FILE_URI);
    emitUrl(CONTENT_URI);

    expect(await pendingDocument).toMatchObject({ fileName: 'Ridge Loop.gpx' });
    expect(existsSync(SOURCE_PATH)).toBe(true);
  });

  it('reports a document that cannot be copied as one that cannot be read', async () => {
    linking.getInitialURL.mockResolvedValue(`${CONTENT_URI}.missing`);

    const { uri } = await waitForDocument();

    await expect(fileSystem.getByteCount(uri)).rejects.toThrow('no size');
  });

  it('copies a document whose provider rejects the size query', async () => {
    mockGetByteCount.mockRejectedValue(new Error('Invalid column _size'));
    linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    const document = await waitForDocument();

    expect(readDocument(document)).toMatchObject({ text: '<gpx/>' });
  });

  it('gives the size of a very large document without copying it', async () => {
    mockGetByteCount.mockResolvedValue(2e9);
    linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    const { uri } = await waitForDocument();

    expect(uri).toBe(CONTENT_URI);
    expect(await fileSystem.getByteCount(uri)).toBe(2e9);
  });

  it('keeps a very large document readable in ranges', async () => {
    mockGetByteCount.mockResolvedValue(2e9);
    linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    const { uri } = await waitForDocument();

    expect(Buffer.from(await fileSystem.readBytes(uri, 1, 3)).toString()).toBe(
      'gpx',
    );
  });
});
