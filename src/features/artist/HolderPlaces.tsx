import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatNumber } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import type { HolderPlace } from '../../storage/catalogue/artistOverview';
import { TextLink } from '../../ui/controls/TextLink';
import { Section } from '../../ui/layout/Section';
import { ListRow } from '../../ui/lists/ListRow';

const COLLAPSED_ROW_COUNT = 4;

export function HolderPlaces({ places }: { places: HolderPlace[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const [isExpanded, setIsExpanded] = useState(false);
  if (places.length === 0) return null;

  const visiblePlaces = isExpanded ? places : places.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('artist.holders')} footnote={t('artist.holdersNote')}>
      {visiblePlaces.map(({ id, name, municipality, workCount }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={name.includes(municipality) ? undefined : municipality}
          detail={formatNumber(workCount, language)}
          aria-label={`${name}, ${municipality}, ${t('common.workCount', { count: workCount })}`}
          onPress={() => openPlace(id)}
        />
      ))}
      {visiblePlaces.length < places.length && (
        <TextLink
          label={t('artist.showAllHolders', { holderCount: places.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
