import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve('ios/scripts/write-plist-header.sh');

let repositoryDirectory: string;

function writeRepositoryFile(fileName: string, text: string) {
  writeFileSync(path.join(repositoryDirectory, fileName), text);
}

function writeVersion(version: string) {
  writeRepositoryFile(
    'package.json',
    JSON.stringify({ version, private: true }, null, 2),
  );
}

function runScript(variables: Record<string, string> = {}) {
  return spawnSync(SCRIPT_PATH, {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      SRCROOT: path.join(repositoryDirectory, 'ios'),
      CONFIGURATION: 'Debug',
      TARGET_NAME: 'Waylark',
      INFOPLIST_PREFIX_HEADER: path.join(repositoryDirectory, 'build/Macros.h'),
      ...variables,
    },
  });
}

function readHeader() {
  return readFileSync(path.join(repositoryDirectory, 'build/Macros.h'), 'utf8');
}

beforeEach(() => {
  repositoryDirectory = mkdtempSync(path.join(tmpdir(), 'waylark clone '));
  mkdirSync(path.join(repositoryDirectory, 'ios'));
  writeVersion('1.2.3');
});

afterEach(() => rmSync(repositoryDirectory, { recursive: true }));

it('writes only the version for the watch target', () => {
  runScript({ TARGET_NAME: 'WaylarkWatch' });

  expect(readHeader()).toBe(
    '#define WAYLARK_VERSION 1.2.3\n#define WAYLARK_BUILD_NUMBER 10203\n',
  );
});

it('fails for a prerelease version', () => {
  writeVersion('1.2.3-beta');

  const { status, stderr } = runScript({ TARGET_NAME: 'WaylarkWatch' });

  expect(status).toBe(1);
  expect(stderr).toContain('"1.2.3-beta" must be MAJOR.MINOR.PATCH');
});

it('reads the key from .env and ignores comments', () => {
  writeRepositoryFile(
    '.env',
    'GOOGLE_MAPS_API_KEY=file-key\r\n# GOOGLE_MAPS_API_KEY=old-key\r\n',
  );

  runScript();

  expect(readHeader()).toContain('#define WAYLARK_MAPS_API_KEY file-key\n');
});

it('prefers the key in the environment', () => {
  writeRepositoryFile('.env', 'GOOGLE_MAPS_API_KEY=file-key\n');

  runScript({ GOOGLE_MAPS_API_KEY: 'shell_key' });

  expect(readHeader()).toContain('#define WAYLARK_MAPS_API_KEY shell_key\n');
});

it.each(['', 'GOOGLE_MAPS_API_KEY=', 'GOOGLE_MAPS_API_KEY="quoted"'])(
  'fails when .env is %j',
  settings => {
    writeRepositoryFile('.env', settings);

    const { status, stderr } = runScript();

    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: GOOGLE_MAPS_API_KEY is missing/);
  },
);

it('fails a release build without a development team', () => {
  const { status, stderr } = runScript({
    CONFIGURATION: 'Release',
    GOOGLE_MAPS_API_KEY: 'shell_key',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('WAYLARK_DEVELOPMENT_TEAM');
});
