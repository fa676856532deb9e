import { normalizeTags } from './tags';

it('keeps the first spelling of tags that differ only in case', () => {
  expect(normalizeTags(['Trail', 'run', 'TRAIL'])).toEqual(['Trail', 'run']);
});

it('trims tags and removes those that are left empty', () => {
  expect(normalizeTags([' hills ', '  '])).toEqual(['hills']);
});
