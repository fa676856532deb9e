import { utf8fromString } from '@exodus/bytes/utf8.js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { formatIsoDate, type LocalTime } from '../units/localTime';

const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}-]*/gu;
const FALLBACK_STEM = 'route';

/** File systems allow 255 bytes. The rest is for the date and a receiver's suffix, such as " (2)". */
const MAX_STEM_BYTE_COUNT = 200;

/** "River_Run_2027-01-09.gpx". Keeps the letters and digits of any script. */
export function buildGpxFileName(routeName: string, date: LocalTime): string {
  const words = routeName.normalize('NFC').match(WORDS) ?? [FALLBACK_STEM];
  return `${truncateStem(words.join('_'))}_${formatIsoDate(date)}.gpx`;
}

/** The name of a route whose file has no `name` element. */
export function getFileNameStem(fileName: string): string {
  return fileName.replace(/(.)\.(gpx|xml)$/i, '$1');
}

function truncateStem(stem: string): string {
  const graphemes = [...splitGraphemes(stem)];
  while (countStoredBytes(graphemes.join('')) > MAX_STEM_BYTE_COUNT) {
    graphemes.pop();
  }
  return graphemes.join('');
}

/** iOS passes file names to the file system in decomposed form, which is longer. */
function countStoredBytes(text: string): number {
  return utf8fromString(text.normalize('NFD')).length;
}
