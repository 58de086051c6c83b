import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkSummary } from '../../domain/catalogue/work';
import { Section } from '../../ui/layout/Section';
import type { PhotographPicture } from './model/placePictures';
import { ThenAndNow } from './picture/ThenAndNow';
import { WorkPreview } from './WorkPreview';

interface ViewsSectionProps {
  placeId: string;
  /** The oldest first. */
  views: WorkSummary[];
  /** Shown beside the oldest view. */
  photograph: PhotographPicture | undefined;
}

/** The works that depict a place. */
export function ViewsSection({ placeId, views, photograph }: ViewsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [oldestView, ...laterViews] = views;
  if (!oldestView) return null;

  return (
    <Section title={t('place.picturedHere')}>
      {photograph && <ThenAndNow oldestView={oldestView} photograph={photograph} />}
      <WorkPreview
        works={photograph ? laterViews : views}
        totalCount={views.length}
        onShowAll={() => navigation.navigate('PlaceWorks', { placeId })}
      />
    </Section>
  );
}
