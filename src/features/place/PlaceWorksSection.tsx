import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkCarousel } from '../../components/work/WorkCarousel';
import { useOfflineOrder } from '../../queries/images/offlineOrder';
import { useWorksByPlacesQuery } from '../../queries/works';
import { TextLink } from '../../ui/controls/TextLink';
import { Section } from '../../ui/layout/Section';

const MAX_CAROUSEL_WORK_COUNT = 8;

/** The oldest works that depict a place, and a link to all of them. */
export function PlaceWorksSection({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const worksQuery = useWorksByPlacesQuery([placeId]);
  const works = useOfflineOrder(worksQuery.data);
  if (worksQuery.isPending || worksQuery.data?.length === 0) return null;

  return (
    <Section title={t('place.picturedHere')}>
      <QueryContent query={worksQuery}>
        {() => (
          <>
            <WorkCarousel
              items={works.slice(0, MAX_CAROUSEL_WORK_COUNT).map((work) => ({ work }))}
            />
            {works.length > MAX_CAROUSEL_WORK_COUNT && (
              <TextLink
                label={t('place.showAllWorks', { workCount: works.length })}
                onPress={() => navigation.navigate('PlaceWorks', { placeId })}
              />
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
