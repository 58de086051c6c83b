import type { LucideIcon } from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_ICONS } from '../../components/place/placeCategoryIcons';
import { PLACE_CATEGORIES, type PlaceCategory } from '../../domain/catalogue/place';
import { Chip } from '../../ui/controls/Chip';
import { Icon } from '../../ui/Icon';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { EMPTY_FILTERS, type PlaceFilters } from './model/placeFilters';

function ChipIcon({ icon, isSelected }: { icon: LucideIcon; isSelected: boolean }): ReactNode {
  return <Icon icon={icon} size={16} colour={isSelected ? 'background' : 'textPrimary'} />;
}

interface FilterChipsProps {
  filters: PlaceFilters;
  isLocating: boolean;
  onChange: (filters: PlaceFilters) => void;
  onPressNearMe: () => void;
}

export function FilterChips({
  filters,
  isLocating,
  onChange,
  onPressNearMe,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { area, categories } = filters;
  const isNearby = area.kind === 'nearby';
  const clearAreaAction = {
    label: t('map.clearArea'),
    onPress: () => onChange({ categories, area: EMPTY_FILTERS.area }),
  };
  useAnnouncement(isLocating ? t('map.locating') : undefined);

  function renderCategoryChip(category: PlaceCategory): ReactNode {
    const isSelected = categories.includes(category);
    const toggledCategories = isSelected
      ? categories.filter((other) => other !== category)
      : [...categories, category];
    return (
      <Chip
        key={category}
        label={t(`vocabulary.placeCategories.${category}`)}
        leading={<ChipIcon icon={PLACE_CATEGORY_ICONS[category]} isSelected={isSelected} />}
        isSelected={isSelected}
        onPress={() => onChange({ area, categories: toggledCategories })}
      />
    );
  }

  return (
    <HorizontalScroll>
      {area.kind === 'canton' && (
        <Chip
          isSelected
          label={t(`vocabulary.cantons.${area.canton}`)}
          onPress={clearAreaAction.onPress}
          clearAction={clearAreaAction}
        />
      )}
      <Chip
        label={t(isLocating ? 'map.locating' : 'map.nearMe')}
        leading={<ChipIcon icon={LocateFixed} isSelected={isNearby} />}
        isSelected={isNearby}
        onPress={onPressNearMe}
        clearAction={isNearby ? clearAreaAction : undefined}
      />
      {PLACE_CATEGORIES.map(renderCategoryChip)}
    </HorizontalScroll>
  );
}
