import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkKind } from '../../domain/catalogue/work';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useSheetState } from '../../hooks/useSheetState';
import { Chip } from '../../ui/controls/Chip';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { Sheet } from '../../ui/layout/Sheet';
import {
  FILTER_NAMES,
  formatFilterOption,
  type FilterName,
  type FilterOption,
} from './filterOption';
import { FilterOptionList } from './FilterOptionList';

interface FilterBarProps {
  query: WorkQuery & { kind: WorkKind };
  selectedOptions: FilterOption[];
  onChange: (selectedOptions: FilterOption[]) => void;
}

export function FilterBar({ query, selectedOptions, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const {
    target: sheetFilterName,
    isOpen,
    openSheet,
    closeSheet,
  } = useSheetState<FilterName>('canton');

  function getOtherOptions(name: FilterName): FilterOption[] {
    return selectedOptions.filter((option) => option.name !== name);
  }

  function renderChip(name: FilterName): ReactNode {
    const filterLabel = t(`explore.filters.${name}`);
    const selectedOption = selectedOptions.find((option) => option.name === name);
    const openOptions = (): void => openSheet(name);
    if (!selectedOption) return <Chip key={name} label={filterLabel} onPress={openOptions} />;

    const optionLabel = formatFilterOption(selectedOption, t);
    return (
      <Chip
        key={name}
        isSelected
        label={optionLabel}
        accessibilityLabel={`${filterLabel}: ${optionLabel}`}
        onPress={openOptions}
        clearAction={{
          label: t('explore.clearFilter', { name: optionLabel }),
          onPress: () => onChange(getOtherOptions(name)),
        }}
      />
    );
  }

  return (
    <>
      <HorizontalScroll key={query.kind}>
        {FILTER_NAMES[query.kind].map(renderChip)}
      </HorizontalScroll>
      <Sheet title={t(`explore.filters.${sheetFilterName}`)} isOpen={isOpen} onClose={closeSheet}>
        <FilterOptionList
          key={sheetFilterName}
          name={sheetFilterName}
          query={query}
          onSelect={(option) => {
            onChange([...getOtherOptions(option.name), option]);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
