import { splitGraphemes } from 'unicode-segmenter/grapheme';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Keeps at most `maxLength` code points and never splits a grapheme, such as a joined emoji. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let truncatedText = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) {
      break;
    }
    truncatedText += grapheme;
  }
  return truncatedText;
}

/** The form in which text is sorted and searched: trimmed, lower case, without accents. */
export function normalizeSearchText(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase();
}
