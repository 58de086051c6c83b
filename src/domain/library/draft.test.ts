import { applyDraft } from './draft';

function applyNoteDraft(storedNote: string, draftNote: string, multiline = true) {
  const draft = { texts: { note: draftNote }, baseTexts: { note: 'By boat' } };
  return applyDraft({ note: storedNote }, draft, [{ field: 'note', multiline }]).note;
}

it.each([
  ['only the draft changed', 'By boat', 'By train ', 'By train '],
  ['only the draft was emptied', 'By boat', '', ''],
  ['only the stored text changed', 'On foot', 'By boat', 'On foot'],
  ['both changed', 'On foot', 'By train', 'On foot\n\n* * *\n\nBy train'],
  ['the stored text changed and the draft was emptied', 'On foot', '', 'On foot'],
  ['the draft was saved but not deleted', 'By train', 'By train ', 'By train'],
])('merges a field when %s', (_, storedNote, draftNote, expectedNote) => {
  expect(applyNoteDraft(storedNote, draftNote)).toBe(expectedNote);
});

it('joins the texts of a single-line field without a line break', () => {
  expect(applyNoteDraft('On foot', 'By train', false)).toBe('On foot / By train');
});
