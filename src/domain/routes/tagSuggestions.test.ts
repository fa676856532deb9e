import { suggestTags } from './tagSuggestions';

it('omits the tags that the route has, regardless of case', () => {
  expect(suggestTags(['Run', 'hike'], ['run'], '')).toEqual(['hike']);
});

it('matches the typed text regardless of case and accents', () => {
  expect(suggestTags(['vélo', 'hike'], [], 'VEL')).toEqual(['vélo']);
});

it('suggests a repeated candidate once', () => {
  expect(suggestTags(['Run', 'run'], [], '')).toEqual(['Run']);
});

it('suggests at most ten tags', () => {
  const candidates = Array.from({ length: 30 }, (_, index) => `tag ${index}`);

  expect(suggestTags(candidates, [], '')).toHaveLength(10);
});
