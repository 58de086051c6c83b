import { joinTexts } from './merge/mergeTexts';

const SINGLE_LINE_SEPARATOR = ' / ';

/** The unsaved input of a form. */
export interface Draft {
  /** The input by field. */
  texts: Record<string, string>;
  /** The record's texts at the time of the input. An import can change them afterwards. */
  baseTexts: Record<string, string>;
}

/** A three-way merge: a field that changed in both `storedTexts` and `draft` gets both texts. */
export function applyDraft<Field extends string>(
  storedTexts: Record<Field, string>,
  { texts, baseTexts }: Draft,
  fields: { field: Field; multiline?: boolean }[],
): Record<Field, string> {
  const mergedTexts = { ...storedTexts };
  for (const { field, multiline } of fields) {
    const text = texts[field];
    if (text === undefined || text === baseTexts[field]) continue;
    const storedText = storedTexts[field];
    const separator = multiline ? undefined : SINGLE_LINE_SEPARATOR;
    mergedTexts[field] =
      storedText === baseTexts[field] ? text : joinTexts(storedText, text, separator);
  }
  return mergedTexts;
}
