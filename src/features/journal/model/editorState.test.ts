import { buildJournalEntry } from '../../../../test/builders/libraryBuilders';
import { applyEntryChanges, createEditorState, isEntryBlank } from './editorState';

function openEditor(text: string) {
  return createEditorState(buildJournalEntry({ text }), text === '');
}

it.each([
  ['deleting the whole text', 'Mist', [''], ['Mist']],
  ['holding backspace', 'Mist', ['Mis', 'Mi', 'M', ''], ['Mist']],
  ['typing over the whole text', 'Mist', ['S', 'Sn'], ['Mist']],
  ['extending and then deleting the text', 'Mist', ['Mist, snow', ''], ['Mist, snow']],
  ['deleting the sentence of a new entry', '', ['Deep snow', ''], ['Deep snow']],
  ['shortening the text', 'Mist, snow', ['Mist'], []],
  ['correcting the first word of a new entry', '', ['Sm', 'S', 'Sn'], []],
])('lists the erased texts after %s', (_, initialText, typedTexts, expectedTexts) => {
  const state = typedTexts
    .map((text) => ({ text }))
    .reduce(applyEntryChanges, openEditor(initialText));

  expect(state.erasedTexts).toEqual(expectedTexts);
});

it.each([
  ['a new entry with only another date', '', { date: '2026-12-24' }, true],
  ['a new entry with a selected place', '', { placeId: 'kgs-1' }, false],
  ['an emptied entry', 'Mist', { text: ' ' }, true],
  ['an entry with text', 'Mist', { date: '2026-12-24' }, false],
])('decides whether %s is blank', (_, initialText, changes, expectedResult) => {
  expect(isEntryBlank(applyEntryChanges(openEditor(initialText), changes))).toBe(expectedResult);
});
