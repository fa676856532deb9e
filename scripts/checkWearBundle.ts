import { readFileSync } from 'node:fs';
import { readAutolinkingConfig } from './readAutolinkingConfig';

// Metro resolves every installed library, but one that the watch does not link crashes it at launch.

const sourceMapPath = process.argv[2];
const { sources: sourcePaths } = JSON.parse(
  readFileSync(sourceMapPath, 'utf8'),
) as { sources: string[] };

const wearLibraryNames = readAutolinkingConfig('wear').libraryNames;
const unlinkedLibraryNames = readAutolinkingConfig('.').libraryNames.filter(
  name =>
    !wearLibraryNames.includes(name) &&
    sourcePaths.some(path => path.includes(`node_modules/${name}/`)),
);

if (unlinkedLibraryNames.length > 0) {
  throw new Error(
    `index.wear.js imports native libraries that wear/package.json does not link: ${unlinkedLibraryNames.join(', ')}`,
  );
}
