import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLACE_CATEGORY_ICONS } from '../../components/place/placeCategoryIcons';
import type { Institution } from '../../domain/catalogue/institution';
import { getDayHours } from '../../domain/catalogue/openingHours';
import type { Place } from '../../domain/catalogue/place';
import { normalizeText } from '../../domain/search/normalizeText';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatTodayHours } from '../../i18n/hoursLabels';
import { formatInstitutionName } from '../../i18n/paintingLabels';
import { usePlaceQuery } from '../../queries/places';
import { useZurichDate } from '../../services/useZurichDate';
import { Banner } from '../../ui/feedback/Banner';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function UnlinkedHolder({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text variant="caption" colour="textSecondary">
        {t('work.holder.caption')}
      </Text>
      <Text variant="heading">{name}</Text>
    </View>
  );
}

function LinkedHolder({ name, placeId }: { name: string; placeId: string }): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const today = useZurichDate();
  const { data: place } = usePlaceQuery(placeId);
  if (place === null) return <UnlinkedHolder name={name} />;

  function listDetails({ name: placeName, openingHours }: Place): string[] {
    const hours = getDayHours(openingHours, today);
    return [
      // A foundation's works can be kept at another institution's museum.
      ...(normalizeText(name).includes(normalizeText(placeName)) ? [] : [placeName]),
      ...(hours.status === 'unknown' ? [] : [formatTodayHours(hours, t)]),
    ];
  }

  return (
    <View style={styles.holder}>
      <Banner
        icon={PLACE_CATEGORY_ICONS.museum}
        caption={t('work.holder.caption')}
        title={name}
        details={place && listDetails(place)}
        onPress={() => openPlace(placeId)}
      />
      <Text variant="caption" colour="textSecondary">
        {t('work.holder.displayNote')}
      </Text>
    </View>
  );
}

/** Names the holder, and links to its place where the catalogue has one. */
export function HolderBanner({ institution }: { institution: Institution }): ReactNode {
  const { t } = useTranslation();
  const name = formatInstitutionName(institution, t);
  return institution.placeId ? (
    <LinkedHolder name={name} placeId={institution.placeId} />
  ) : (
    <UnlinkedHolder name={name} />
  );
}

const styles = StyleSheet.create({
  holder: { gap: spacing.xxs },
});
