import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPlace } from '../../hooks/useOpenPlace';
import { usePlaceQuery } from '../../queries/places';
import { Banner } from '../../ui/feedback/Banner';
import { PLACE_CATEGORY_ICONS } from './placeCategoryIcons';

/** Renders nothing when a refresh has removed the place. */
export function VisitPlaceBanner({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { data: place } = usePlaceQuery(placeId);
  if (!place) return null;

  return (
    <Banner
      icon={PLACE_CATEGORY_ICONS[place.category]}
      caption={t('work.visitPlace')}
      title={place.name}
      onPress={() => openPlace(placeId)}
    />
  );
}
