import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CANTON_CODES, type CantonCode } from '../../../domain/catalogue/canton';
import { WIDENED_RADIUS_KM } from '../../../domain/places/nearbyPlaces';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { sortByLabel } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/useLanguage';
import { Notice } from '../../../ui/feedback/Notice';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { ListRow } from '../../../ui/lists/ListRow';
import type { NearMeFailure } from './useNearMe';

interface CantonPickerProps {
  failure: NearMeFailure;
  onSelect: (canton: CantonCode) => void;
}

/** Explains why "Near me" has no result, and offers the cantons instead. */
export function CantonPicker({ failure, onSelect }: CantonPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSystemSettings = useOpenSystemSettings();
  const options = CANTON_CODES.map((canton) => ({
    canton,
    label: t(`vocabulary.cantons.${canton}`),
  }));
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: openSystemSettings,
  };

  return (
    <ScrollScreen>
      <Notice
        message={t(`map.locationFailures.${failure}`, { radiusKm: WIDENED_RADIUS_KM })}
        action={failure === 'denied' ? settingsAction : undefined}
      />
      {sortByLabel(options, language).map(({ canton, label }) => (
        <ListRow key={canton} title={label} onPress={() => onSelect(canton)} />
      ))}
    </ScrollScreen>
  );
}
