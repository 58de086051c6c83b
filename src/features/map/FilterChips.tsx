import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Palette from 'lucide-react-native/icons/palette';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { PLACE_CATEGORY_ICONS } from '../../components/place/placeCategoryIcons';
import { moveMatchesToFront } from '../../domain/moveMatchesToFront';
import type { Action } from '../../ui/controls/action';
import { Chip } from '../../ui/controls/Chip';
import { Icon } from '../../ui/Icon';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatCategoryFilter } from './categoryFilterLabel';
import { EMPTY_FILTERS, type CategoryFilter, type PlaceFilters } from './model/placeFilters';

const CATEGORY_FILTERS: CategoryFilter[] = [
  'artMuseum',
  'museum',
  'castle',
  'townscape',
  'monastery',
  'archive',
  'archaeology',
];

interface FilterChipProps extends Action {
  id: string;
  icon?: LucideIcon;
  isSelected: boolean;
  clearAction?: Action;
}

function FilterChip({ icon, ...chipProps }: FilterChipProps): ReactNode {
  const colour = chipProps.isSelected ? 'background' : 'textPrimary';
  return <Chip leading={icon && <Icon icon={icon} size={16} colour={colour} />} {...chipProps} />;
}

interface FilterChipsProps {
  filters: PlaceFilters;
  isLocating: boolean;
  onChange: (filters: PlaceFilters) => void;
  onPressNearMe: () => void;
}

/** The active filters come first, and the row returns to them after each change. */
export function FilterChips({
  filters,
  isLocating,
  onChange,
  onPressNearMe,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { area, categories, isOpenToday } = filters;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);
  useAnnouncement(isLocating ? t('map.locating') : undefined);

  const clearAreaAction = {
    label: t('map.clearArea'),
    onPress: () => onChange({ ...filters, area: EMPTY_FILTERS.area }),
  };

  function buildCategoryChip(category: CategoryFilter): FilterChipProps {
    const isSelected = categories.includes(category);
    const toggledCategories = isSelected
      ? categories.filter((other) => other !== category)
      : [...categories, category];
    return {
      id: category,
      label: formatCategoryFilter(category, t),
      icon: category === 'artMuseum' ? Palette : PLACE_CATEGORY_ICONS[category],
      isSelected,
      onPress: () => onChange({ ...filters, categories: toggledCategories }),
    };
  }

  const chips: FilterChipProps[] = [
    {
      id: 'nearby',
      label: t(isLocating ? 'map.locating' : 'map.nearMe'),
      icon: LocateFixed,
      isSelected: area.kind === 'nearby',
      onPress: onPressNearMe,
      clearAction: area.kind === 'nearby' ? clearAreaAction : undefined,
    },
    {
      id: 'openToday',
      label: t('map.openToday'),
      icon: Clock,
      isSelected: isOpenToday,
      onPress: () => onChange({ ...filters, isOpenToday: !isOpenToday }),
    },
    ...CATEGORY_FILTERS.map(buildCategoryChip),
  ];
  if (area.kind === 'canton') {
    chips.unshift({
      id: 'canton',
      label: t(`vocabulary.cantons.${area.canton}`),
      isSelected: true,
      onPress: clearAreaAction.onPress,
      clearAction: clearAreaAction,
    });
  }

  return (
    <HorizontalScroll ref={scrollRef}>
      {moveMatchesToFront(chips, (chip) => chip.isSelected).map((chip) => (
        <FilterChip key={chip.id} {...chip} />
      ))}
    </HorizontalScroll>
  );
}
