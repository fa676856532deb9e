import { normalizeSearchText } from '../text/unicodeText';

// prettier-ignore
export const FAVORITE_EMOJIS: readonly string[] = [
  '💧', '🚻', '🍌', '☕', '⛰️', '📷',
  '⚠️', '🅿️', '⛺', '🌉', '🚉', '🏁',
  '🌲', '🔧', '🏥', '🏠', '🐕', '⭐',
];

/** Unicode's emoji groups, with those most useful on a route first. */
export const EMOJI_GROUPS = [
  'travel_places',
  'animals_nature',
  'food_drink',
  'activities',
  'objects',
  'symbols',
  'smileys_emotion',
  'people_body',
  'flags',
] as const;
export type EmojiGroup = (typeof EMOJI_GROUPS)[number];

export interface EmojiEntry {
  emoji: string;
  group: string;
  /** The Unicode name, in the form of `normalizeSearchText`. */
  normalizedName: string;
}

export interface OperatingSystem {
  name: string;
  /** The API level on Android, the release number on iOS. */
  version: number;
}

/** Oldest first. The first row is the oldest system that the app supports. */
const ANDROID_EMOJI_VERSIONS = [
  { systemVersion: 24, emojiVersion: 3 },
  { systemVersion: 26, emojiVersion: 5 },
  { systemVersion: 28, emojiVersion: 11 },
  { systemVersion: 29, emojiVersion: 12 },
  { systemVersion: 30, emojiVersion: 13 },
  { systemVersion: 33, emojiVersion: 14 },
  { systemVersion: 34, emojiVersion: 15 },
];
const IOS_EMOJI_VERSIONS = [
  { systemVersion: 15.1, emojiVersion: 13.1 },
  { systemVersion: 15.4, emojiVersion: 14 },
  { systemVersion: 16.4, emojiVersion: 15 },
  { systemVersion: 17.4, emojiVersion: 15.1 },
  { systemVersion: 18.4, emojiVersion: 16 },
];

/** The newest emoji version in the system's font. It draws a newer emoji as an empty box. */
export function getMaxEmojiVersion({ name, version }: OperatingSystem): number {
  const rows = name === 'android' ? ANDROID_EMOJI_VERSIONS : IOS_EMOJI_VERSIONS;
  const newestRow = rows.filter(row => row.systemVersion <= version).at(-1);
  return (newestRow ?? rows[0]).emojiVersion;
}

/** Finds the entries whose name has every word of `query`, or whose emoji is `query`. */
export function searchEmojis(
  entries: readonly EmojiEntry[],
  query: string,
): EmojiEntry[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return entries.filter(
    ({ emoji, normalizedName }) =>
      emoji === query.trim() ||
      words.every(word => normalizedName.includes(word)),
  );
}
