import { isWithinTextLimit, normalizeUserText, type TextField } from '../limits';

/** Separates the versions of a text that a merge has joined. */
const VERSION_SEPARATOR = '\n\n* * *\n\n';

interface MergedText {
  text: string;
  /** The imported text that would exceed the limit of `text`, or an empty string. */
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

/** Returns the text that contains the other, or else both. */
export function joinTexts(
  firstText: string,
  secondText: string,
  separator = VERSION_SEPARATOR,
): string {
  const newText = subtractText(secondText, firstText);
  if (newText === '') return firstText;
  if (subtractText(firstText, secondText) === '') return secondText;
  return subtractText(firstText, newText) + separator + newText;
}

/** Joins the texts when the result is within the limit of `field`. Timestamps are ignored. */
export function mergeTexts(field: TextField, localText: string, importedText: string): MergedText {
  const text = joinTexts(localText, importedText);
  const isJoined = text !== localText && text !== importedText;
  if (!isJoined || isWithinTextLimit(field, text)) return { text, overflowText: '', isJoined };
  return { text: localText, overflowText: subtractText(importedText, localText), isJoined: false };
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
