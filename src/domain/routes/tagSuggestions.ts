import { normalizeSearchText } from '../text/unicodeText';
import { hasTag, normalizeTags } from './tags';

const MAX_SUGGESTION_COUNT = 10;

/** The first `candidates` that contain `text` and are not among `routeTags`. */
export function suggestTags(
  candidates: readonly string[],
  routeTags: readonly string[],
  text: string,
): string[] {
  const normalizedText = normalizeSearchText(text);
  return normalizeTags(candidates)
    .filter(
      tag =>
        normalizeSearchText(tag).includes(normalizedText) &&
        !hasTag(routeTags, tag),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
