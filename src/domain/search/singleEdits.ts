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

/** Two words that are one edit apart have a deletion in common, or one is a deletion of the other. */
export function listDeletions(word: string): string[] {
  return [...new Set(Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1)))];
}

/** True when one deletion, transposition, substitution or insertion, or none, gives `second`. */
export function isWithinSingleEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const [firstTail, secondTail] = [first.slice(index), second.slice(index)];
  return (
    firstTail.slice(1) === secondTail ||
    firstTail.slice(1) === secondTail.slice(1) ||
    firstTail === secondTail.slice(1) ||
    firstTail.charAt(1) + firstTail.charAt(0) + firstTail.slice(2) === secondTail
  );
}
