import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureBanner } from '../../components/work/PictureBanner';
import { getDailyItem } from '../../domain/catalogue/dailyWork';
import type { IsoDate } from '../../domain/time/zurichTime';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatHolderName } from '../../i18n/paintingLabels';
import { formatFullByline, formatWorkTitle } from '../../i18n/workLabels';
import { useServices } from '../../services/services';
import { Section } from '../../ui/layout/Section';

export function DailyPaintingSection({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const { featuredWorks } = useServices().snapshot;
  const museumWorks = featuredWorks.filter((work) => work.institution?.placeId);
  const painting = getDailyItem(museumWorks, date);
  if (!painting) return null;

  return (
    <Section title={t('today.painting')}>
      <PictureBanner
        work={painting}
        title={formatWorkTitle(painting, t)}
        captions={[formatFullByline(painting, t), formatHolderName(painting, t)]}
        onPress={() => openWork(painting.id)}
      />
    </Section>
  );
}
