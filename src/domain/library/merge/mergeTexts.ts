import { isWithinTextLimit, normalizeUserText, type TextField } from '../limits';

/** Stands between the versions of a text that a merge has joined. */
const VERSION_SEPARATOR = '\n\n* * *\n\n';

interface MergedText {
  text: string;
  /** The imported text that `text` has no room for, or an empty string. */
  overflowText: string;
  isJoined: boolean;
}

/** Returns the versions in `text` that `otherText` does not contain. */
export function subtractText(text: string, otherText: string): string {
  return text
    .split(VERSION_SEPARATOR)
    .map(normalizeUserText)
    .filter((version) => !otherText.includes(version))
    .join(VERSION_SEPARATOR);
}

/** Takes the text that contains the other, or else joins both. Timestamps play no part. */
export function mergeTexts(field: TextField, localText: string, importedText: string): MergedText {
  const unchanged = { text: localText, overflowText: '', isJoined: false };
  const newText = subtractText(importedText, localText);
  if (newText === '') return unchanged;
  if (subtractText(localText, importedText) === '') return { ...unchanged, text: importedText };

  const joinedText = subtractText(localText, newText) + VERSION_SEPARATOR + newText;
  return isWithinTextLimit(field, joinedText)
    ? { text: joinedText, overflowText: '', isJoined: true }
    : { ...unchanged, overflowText: newText };
}

/** Takes `newerName` unless it is empty, and lists the name that is lost. */
export function mergeNames(
  newerName: string,
  olderName: string,
): { name: string; droppedNames: string[] } {
  const distinctNames = new Set([newerName, olderName].map(normalizeUserText));
  const [name = '', ...droppedNames] = [...distinctNames].filter(Boolean);
  return { name, droppedNames };
}
