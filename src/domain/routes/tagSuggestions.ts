import { normalizeSearchText } from '../text/unicodeText';
import { getTagKey, normalizeTags } from './tags';

const MAX_SUGGESTION_COUNT = 10;

export function hasTag(tags: readonly string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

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
