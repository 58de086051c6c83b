import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkKind } from '../../domain/catalogue/work';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useArtistSearchQuery } from '../../queries/artists';
import { useWorkSearchQuery } from '../../queries/works';
import { ListRow } from '../../ui/lists/ListRow';
import { buildWorkFilters, type FilterOption } from './filterOption';
import { SEGMENTS, type Segment } from './segments';

interface SegmentMatchesProps {
  text: string;
  selectedOptions: FilterOption[];
  onSelect: (segment: Segment) => void;
}

/** Links to each segment that has matches. Shown when the selected segment has none. */
export function SegmentMatches({
  text,
  selectedOptions,
  onSelect,
}: SegmentMatchesProps): ReactNode {
  const { t } = useTranslation();
  const buildQuery = (kind: WorkKind): WorkQuery => ({
    kind,
    text,
    filters: buildWorkFilters(selectedOptions, kind),
  });
  const artistPage = useArtistSearchQuery(text).data;
  const pages = {
    artwork: useWorkSearchQuery(buildQuery('artwork')).data,
    photo: useWorkSearchQuery(buildQuery('photo')).data,
    // The filters do not apply to artists, so without a text all of them would match.
    artists: text.trim() === '' ? undefined : artistPage,
  };

  return SEGMENTS.map((segment) => {
    const page = pages[segment];
    if (!page || page.totalCount === 0) return null;
    const countKey = segment === 'artists' ? 'explore.artistCount' : 'common.workCount';
    return (
      <ListRow
        key={segment}
        title={t(`explore.segments.${segment}`)}
        subtitle={
          page.correctedText
            ? t('common.showingResultsFor', { text: page.correctedText })
            : undefined
        }
        detail={t(countKey, { count: page.totalCount })}
        onPress={() => onSelect(segment)}
      />
    );
  });
}
