/** Watch layouts are written for a round face of this diameter, and scaled to the real one. */
export const FACE_DIAMETER = 227;
export const FACE_RADIUS = FACE_DIAMETER / 2;

/** These two are in points and are never scaled. */
export const MIN_WATCH_TOUCH_SIZE = 48;
export const MIN_WATCH_FONT_SIZE = 12;

/** Advance widths of Inter SemiBold with tabular figures, as fractions of the font size. */
const DIGIT_WIDTH_EM = 0.65;
const PUNCTUATION_WIDTH_EM = 0.3;
const PUNCTUATION = /[:. ]/g;

/** The largest font size, up to `maxFontSize`, at which the figure `text` fits in `maxWidth`. */
export function fitFontSize(
  text: string,
  maxFontSize: number,
  maxWidth: number,
): number {
  const punctuationCount = text.match(PUNCTUATION)?.length ?? 0;
  const widthEm =
    punctuationCount * PUNCTUATION_WIDTH_EM +
    (text.length - punctuationCount) * DIGIT_WIDTH_EM;
  return Math.min(maxFontSize, Math.floor(maxWidth / widthEm));
}
