import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const DEFAULT_MARKER_EMOJI = '📍';

/** A pictograph, a flag or a keycap. */
const EMOJI_START =
  /^(\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|.\uFE0F)/u;

/** Words in the symbol names of GPS devices and planners. The first matching row applies. */
const KEYWORDS_BY_EMOJI: Record<string, string[]> = {
  '⚠️': ['danger', 'hazard', 'warning', 'caution', 'alert', 'skull'],
  '⛑️': ['aid', 'hospital', 'medical', 'pharmacy', 'emergency'],
  '🚻': ['toilet', 'toilets', 'restroom', 'restrooms', 'wc'],
  '🚿': ['shower'],
  '💧': ['water', 'drinking', 'fountain', 'spring'],
  '🌊': ['waterfall', 'lake', 'river', 'ford', 'dam'],
  '🏖️': ['beach', 'swimming'],
  '☕': ['cafe', 'coffee'],
  '🍺': ['bar', 'pub', 'beer'],
  '🍴': ['restaurant', 'food', 'pizza', 'bakery'],
  '🧺': ['picnic'],
  '🛒': ['store', 'shop', 'shopping', 'market', 'supermarket', 'resupply'],
  '🅿️': ['parking'],
  '⛽': ['gas', 'fuel'],
  '⛺': ['camp', 'campground', 'camping', 'campsite', 'tent'],
  '🏠': ['shelter', 'hut', 'cabin', 'house', 'residence'],
  '🛏️': ['lodging', 'lodge', 'hotel', 'hostel'],
  '⛰️': ['summit', 'peak', 'mountain', 'saddle', 'pass', 'volcano'],
  '📷': ['scenic', 'viewpoint', 'overlook', 'photo', 'camera'],
  '🥾': ['trailhead', 'trail'],
  ℹ️: ['information', 'info'],
  '🌉': ['bridge'],
  '⛪': ['church', 'chapel'],
  '🏛️': ['museum', 'monument', 'ruins', 'castle'],
  '🌳': ['park', 'forest', 'wood', 'tree'],
  '🚉': ['rail', 'railway', 'train'],
  '🚌': ['bus'],
  '⛴️': ['ferry'],
  '✈️': ['airport'],
  '🚲': ['bike', 'bicycle'],
  '🏘️': ['city', 'town', 'village'],
  '🏁': ['finish'],
  '🚩': ['flag', 'start'],
};

/** `symbolName` is the text of a `sym` or `type` element, such as "Drinking Water". */
export function findSymbolEmoji(symbolName: string | null): string | null {
  const words = symbolName?.toLowerCase().split(/[^a-z]+/) ?? [];
  const row = Object.entries(KEYWORDS_BY_EMOJI).find(([, keywords]) =>
    words.some(word => keywords.includes(word)),
  );
  return row?.[0] ?? findLeadingEmoji(symbolName);
}

export function findLeadingEmoji(text: string | null): string | null {
  if (text === null || !EMOJI_START.test(text)) {
    return null;
  }
  const [emoji] = splitGraphemes(text);
  return emoji;
}
