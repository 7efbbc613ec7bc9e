import {
  cleanLine,
  cleanText,
  findLengthError,
  findTagsError,
  mergeTags,
} from '../../src/discussions/textRules';

test.each([
  ['#Gear', ['gear']],
  ['  Musicians   WANTED ', ['gear', 'musicians wanted']],
  ['ＧＥＡＲ', ['gear']],
  ['#venues #advice', ['gear', 'venues', 'advice']],
  ['venues, advice,', ['gear', 'venues', 'advice']],
  ['c#', ['gear', 'c#']],
  ['#', ['gear']],
])('merging %p into ["gear"] gives %p', (text, expectedTags) => {
  expect(mergeTags(['gear'], text)).toEqual(expectedTags);
});

test('a tag may have 30 characters but not 31', () => {
  expect(findTagsError(['a'.repeat(30)])).toBeUndefined();
  expect(findTagsError(['a'.repeat(31)])).toMatch(/30 characters/);
});

test('a CRLF line break counts as one character', () => {
  expect(findLengthError(cleanText('a\r\nb'), 3)).toBeUndefined();
});

test('a run of whitespace in a title counts as one character', () => {
  expect(findLengthError(cleanLine(' a \n\t b '), 3)).toBeUndefined();
});
