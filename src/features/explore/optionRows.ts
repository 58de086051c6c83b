import type { TFunction } from 'i18next';

import type { Language } from '../../domain/language';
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
