import { mergeNames, mergeTexts } from './mergeTexts';

const joinVersions = (...versions: string[]) => versions.join('\n\n* * *\n\n');

it.each([
  ['equal texts', 'Mist', 'Mist', 'Mist'],
  ['an empty local text', '', 'Mist', 'Mist'],
  ['an empty imported text', 'Mist', '', 'Mist'],
  ['an extended local text', 'Mist, snow', 'Mist', 'Mist, snow'],
  ['an extended imported text', 'Mist', 'Mist, snow', 'Mist, snow'],
  ['different texts', 'Mist', 'Snow', joinVersions('Mist', 'Snow')],
  [
    'texts that were joined in both orders',
    joinVersions('Mist', 'Snow'),
    joinVersions('Snow', 'Mist'),
    joinVersions('Mist', 'Snow'),
  ],
  [
    'an extension of a joined version',
    joinVersions('Mist', 'Snow'),
    'Snow, ice',
    joinVersions('Mist', 'Snow, ice'),
  ],
  ['a text that differs only before it is stored', 'Mist \uFFFD', ' Mist \uD800\n', 'Mist \uFFFD'],
])('merges %s', (_, localText, importedText, expectedText) => {
  expect(mergeTexts('journalText', localText, importedText).text).toBe(expectedText);
});

it('returns the imported text as overflow when both exceed the limit', () => {
  const [localText, importedText] = ['a'.repeat(600), 'b'.repeat(600)];

  const merged = mergeTexts('wishlistNote', localText, importedText);

  expect(merged).toEqual({ text: localText, overflowText: importedText, isJoined: false });
});

it.each([
  ['different names', 'Lakes', 'Rivers', { name: 'Lakes', droppedNames: ['Rivers'] }],
  ['equal names', 'Lakes', 'Lakes', { name: 'Lakes', droppedNames: [] }],
  ['an empty newer name', '', 'Rivers', { name: 'Rivers', droppedNames: [] }],
])('merges %s', (_, newerName, olderName, expectedResult) => {
  expect(mergeNames(newerName, olderName)).toEqual(expectedResult);
});
