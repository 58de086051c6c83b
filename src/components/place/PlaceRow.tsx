import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { Icon } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { PLACE_CATEGORY_ICONS } from './placeCategoryIcons';

interface PlaceRowProps extends Omit<ListRowProps, 'title'> {
  place: PlaceSummary;
}

export function PlaceRow({ place, detail, ...rowProps }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = formatPlaceSubtitle(place, t);
  // With large text, a column for `detail` leaves no room for the name.
  const texts =
    useIsTextLarge() && detail ? { subtitle: `${detail} · ${subtitle}` } : { subtitle, detail };
  return (
    <ListRow
      title={place.name}
      {...texts}
      leading={<Icon icon={PLACE_CATEGORY_ICONS[place.category]} />}
      // `detail` replaces the chevron, which would make most names wrap on a narrow screen.
      indicator={detail ? null : undefined}
      {...rowProps}
    />
  );
}
