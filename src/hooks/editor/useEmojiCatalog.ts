import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { EmojiEntry } from '../../domain/routes/markerEmojis';
import { loadEmojiCatalog } from '../../lib/routes/loadEmojiCatalog';

export function useEmojiCatalog(): UseQueryResult<EmojiEntry[]> {
  return useQuery({
    queryKey: ['emojiCatalog'],
    queryFn: () =>
      loadEmojiCatalog({
        name: Platform.OS,
        version: parseFloat(String(Platform.Version)),
      }),
    staleTime: 'static',
  });
}
