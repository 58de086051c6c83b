import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import { formatWorkDate } from '../../i18n/workLabels';
import { useServices } from '../../services/services';

const MAX_WORK_COUNT = 12;

/** The bundled works whose principal artist is `artistId`. */
export function ArtistHighlights({ artistId }: { artistId: string }): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useServices();
  const items = [...snapshot.featuredWorks, ...snapshot.dailyWorks]
    .filter((work) => work.artistIds[0] === artistId)
    .slice(0, MAX_WORK_COUNT)
    .map((work) => ({ work, caption: formatWorkDate(work.date, t) }));
  return items.length > 0 && <WorkCarousel items={items} />;
}
