import { normalizeSearchText, truncateText } from './unicodeText';

it('counts an emoji outside the basic plane as one code point', () => {
  expect(truncateText('💧💧💧', 2)).toBe('💧💧');
});

it('drops a joined emoji that does not fit whole', () => {
  expect(truncateText('ab👨‍👩‍👧', 5)).toBe('ab');
});

it('removes case and accents from search text', () => {
  expect(normalizeSearchText('Étang de Müritz')).toBe('etang de muritz');
});
