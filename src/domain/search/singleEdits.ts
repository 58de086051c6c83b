const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** A shorter word or a number is one edit away from too many unrelated ones. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,30}$/;

export function isCorrectable(word: string): boolean {
  return CORRECTABLE_WORD_PATTERN.test(word);
}

/** Returns every string that is one deletion, transposition, substitution or insertion away. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}
