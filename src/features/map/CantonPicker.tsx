import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CANTON_CODES, type CantonCode } from '../../domain/canton';
import { WIDENED_RADIUS_KM } from '../../domain/map/nearbyPlaces';
import { sortByLabel } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';
import type { NearMeFailure } from './useNearMe';

interface CantonPickerProps {
  failure: NearMeFailure;
  onSelect: (canton: CantonCode) => void;
}

/** Explains why "Near me" has no result, and offers the cantons instead. */
export function CantonPicker({ failure, onSelect }: CantonPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device } = useServices();
  const options = CANTON_CODES.map((canton) => ({
    canton,
    label: t(`vocabulary.cantons.${canton}`),
  }));
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => void device.openSystemSettings(),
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
