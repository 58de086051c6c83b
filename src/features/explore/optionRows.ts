import type { TFunction } from 'i18next';

import type { Language } from '../../domain/language';
import { normalizeText } from '../../domain/search/normalizeText';
import { sortByLabel } from '../../i18n/format';
import { formatFilterOption, type FilterName } from './filterOption';
import type { CountedOption } from './useFilterOptionsQuery';

interface OptionRow extends CountedOption {
  label: string;
}

/** Labels `options` and sorts them as the filter `name` lists them. */
export function buildOptionRows(
  name: FilterName,
  options: CountedOption[],
  t: TFunction,
  language: Language,
): OptionRow[] {
  const rows = options.map((counted) => ({
    ...counted,
    label: formatFilterOption(counted.option, t),
  }));
  switch (name) {
    case 'canton':
    case 'country':
    case 'theme':
      return sortByLabel(rows, language);
    case 'holderId':
      return sortByLabel(rows, language).sort(
        (first, second) => second.workCount - first.workCount,
      );
    default:
      return rows;
  }
}

/** Returns the rows whose label contains every word of `text`, ignoring case and accents. */
export function filterOptionRows(rows: OptionRow[], text: string): OptionRow[] {
  const words = normalizeText(text).split(' ');
  return rows.filter(({ label }) => words.every((word) => normalizeText(label).includes(word)));
}
