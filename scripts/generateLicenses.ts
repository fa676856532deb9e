/** Writes the data of the Licenses screen from the bundled fonts and the runtime dependencies. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/assets/licenses.json';
const FONT_NAMES = ['Comfortaa', 'Inter'];

interface LicenseEntry {
  name: string;
  licenseName: string;
  text: string;
}

interface PackageManifest {
  license: string;
  author?: string | { name: string };
}

/** Joins the lines of each paragraph, so that the text wraps to the screen's width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readFontLicense(name: string): LicenseEntry {
  return {
    name,
    licenseName: 'OFL-1.1',
    text: readLicenseText(`src/assets/fonts/${name}-LICENSE.txt`),
  };
}

/** A package that ships no license file is credited from its manifest. */
function readPackageLicense(name: string): LicenseEntry {
  const packageDirectory = join('node_modules', name);
  const { license, author = name } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  ) as PackageManifest;
  const authorName = typeof author === 'string' ? author : author.name;
  const fileName = readdirSync(packageDirectory).find(candidate =>
    /^licen[sc]e/i.test(candidate),
  );
  const text = fileName
    ? readLicenseText(join(packageDirectory, fileName))
    : `Copyright ${authorName}. Licensed under the ${license} license.`;
  return { name, licenseName: license, text };
}

const entries = [
  ...FONT_NAMES.map(readFontLicense),
  ...Object.keys(dependencies).map(readPackageLicense),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
