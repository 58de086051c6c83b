import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_ICONS } from './placeCategoryIcons';
import type { PlaceSummary } from '../domain/place';
import { formatPlaceSubtitle } from '../i18n/placeLabels';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PlaceRowProps extends Omit<ListRowProps, 'title'> {
  place: PlaceSummary;
}

export function PlaceRow({ place, ...rowProps }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={place.name}
      subtitle={formatPlaceSubtitle(place, t)}
      leading={<Icon icon={PLACE_CATEGORY_ICONS[place.category]} />}
      {...rowProps}
    />
  );
}
