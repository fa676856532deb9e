import {
  EMOJI_GROUPS,
  FAVORITE_EMOJIS,
} from '../../domain/routes/markerEmojis';
import { loadEmojiCatalog } from './loadEmojiCatalog';

async function loadAndroidEmojis(apiLevel: number) {
  const entries = await loadEmojiCatalog({
    name: 'android',
    version: apiLevel,
  });
  return entries.map(({ emoji }) => emoji);
}

it('omits the hiking boot of Emoji 11 on Android 8', async () => {
  expect(await loadAndroidEmojis(26)).not.toContain('🥾');
});

it('includes the hiking boot of Emoji 11 on Android 9', async () => {
  expect(await loadAndroidEmojis(28)).toContain('🥾');
});

it('includes every favorite on the oldest supported system', async () => {
  expect(await loadAndroidEmojis(24)).toEqual(
    expect.arrayContaining([...FAVORITE_EMOJIS]),
  );
});

it('has the same groups as the picker', async () => {
  const entries = await loadEmojiCatalog({ name: 'ios', version: 26 });

  expect(new Set(entries.map(({ group }) => group))).toEqual(
    new Set(EMOJI_GROUPS),
  );
});
