import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import { formatWorkDate } from '../../i18n/workLabels';
import { useIsOnline } from '../../queries/useIsOnline';
import { useWorkSearchQuery } from '../../queries/works';
import { useServices } from '../../services/services';

const MAX_WORK_COUNT = 12;

/** The bundled works of `artistId`. Without any, the first works whose images can be loaded. */
export function ArtistHighlights({ artistId }: { artistId: string }): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useServices();
  const isOnline = useIsOnline();
  const { data: page } = useWorkSearchQuery({ text: '', filters: { artistId } });

  const bundledWorks = [...snapshot.featuredWorks, ...snapshot.dailyWorks].filter(
    (work) => work.artistIds[0] === artistId,
  );
  const remoteWorks = isOnline && page ? page.items : [];
  const items = (bundledWorks.length > 0 ? bundledWorks : remoteWorks)
    .slice(0, MAX_WORK_COUNT)
    .map((work) => ({ work, caption: formatWorkDate(work.date, t) }));
  return items.length > 0 && <WorkCarousel items={items} />;
}
