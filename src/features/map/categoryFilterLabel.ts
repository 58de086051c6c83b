import type { TFunction } from 'i18next';

import type { CategoryFilter } from './model/placeFilters';

export function formatCategoryFilter(category: CategoryFilter, t: TFunction): string {
  return category === 'artMuseum'
    ? t('place.artMuseum')
    : t(`vocabulary.placeCategories.${category}`);
}
