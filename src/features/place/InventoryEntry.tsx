import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPlaceFromSource, PLACE_SOURCE_IDS, type Place } from '../../domain/catalogue/place';
import { formatDate } from '../../i18n/format';
import { formatPlaceCategories } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';

/** Uses a decimal point in every language, so that the text can be pasted into a maps app. */
function formatCoordinates({ lat, lon, isApproximate }: Place, t: TFunction): string {
  const fractionDigitCount = isApproximate ? 3 : 5;
  const coordinates = `${lat.toFixed(fractionDigitCount)}, ${lon.toFixed(fractionDigitCount)}`;
  return isApproximate ? t('place.approximateCoordinates', { coordinates }) : coordinates;
}

/** The record of a federal inventory, in its original language, or else that of OpenStreetMap. */
export function InventoryEntry({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sourceId = PLACE_SOURCE_IDS.find((id) => isPlaceFromSource(place, id)) ?? 'osm';

  return (
    <Section title={t(sourceId === 'osm' ? 'place.details' : 'place.inventoryEntry')}>
      {place.description !== '' && (
        <Text variant="prose" selectable>
          {place.description}
        </Text>
      )}
      <FieldRow label={t('place.category')} value={formatPlaceCategories(place, t)} />
      <FieldRow label={t('place.municipality')} value={place.municipality} />
      <FieldRow
        label={t('vocabulary.fields.canton')}
        value={t(`vocabulary.cantons.${place.canton}`)}
      />
      <FieldRow label={t('place.coordinates')} value={formatCoordinates(place, t)} />
      <FieldRow label={t('vocabulary.fields.source')} value={t(`place.sources.${sourceId}`)} />
      <FieldRow label={t('place.dataDate')} value={formatDate(place.updatedAt, language)} />
    </Section>
  );
}
