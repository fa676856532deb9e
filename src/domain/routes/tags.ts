/** Two tags with the same key are the same tag. */
export function getTagKey(tag: string): string {
  return tag.trim().normalize('NFC').toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

/** Trims `tags` and removes empty and repeated ones. The first spelling of a tag is kept. */
export function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag);
    if (key !== '' && !tagsByKey.has(key)) {
      tagsByKey.set(key, tag.trim());
    }
  }
  return [...tagsByKey.values()];
}
