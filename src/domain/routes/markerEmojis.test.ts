import { getMaxEmojiVersion, searchEmojis } from './markerEmojis';

describe('getMaxEmojiVersion', () => {
  it.each([
    ['android', 24, 3],
    ['android', 27, 5],
    ['android', 36, 15],
    ['ios', 15.3, 13.1],
    ['ios', 16.4, 15],
    ['ios', 26, 16],
  ])('gives %s %d the emoji version %d', (name, version, expectedVersion) => {
    expect(getMaxEmojiVersion({ name, version })).toBe(expectedVersion);
  });
});

describe('searchEmojis', () => {
  const palm = { emoji: '🌴', group: 'nature', normalizedName: 'palm tree' };
  const pine = { emoji: '🌲', group: 'nature', normalizedName: 'pine tree' };

  it('matches every word in any order and case', () => {
    expect(searchEmojis([palm, pine], 'Tree PAL')).toEqual([palm]);
  });

  it('matches a typed emoji', () => {
    expect(searchEmojis([palm, pine], '🌲')).toEqual([pine]);
  });
});
