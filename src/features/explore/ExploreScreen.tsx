import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Action } from '../../ui/controls/action';
import { SearchField } from '../../ui/controls/SearchField';
import { SegmentedTabs } from '../../ui/controls/SegmentedTabs';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { layout, spacing } from '../../ui/tokens';
import { ArtistResults } from './ArtistResults';
import { FilterBar } from './FilterBar';
import { buildWorkFilters, type FilterOption } from './filterOption';
import { SegmentMatches } from './SegmentMatches';
import { SEGMENTS, type Segment } from './segments';
import { WorkResults } from './WorkResults';

/** Below this window height, as on a phone in landscape, the title is hidden to fit the results. */
const MIN_WINDOW_HEIGHT_FOR_TITLE = 480;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const hasTitle = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TITLE;
  const [segment, setSegment] = useState<Segment>('artwork');
  const [text, setText] = useState('');
  const [selectedOptions, setSelectedOptions] = useState<FilterOption[]>([]);
  const workQuery =
    segment === 'artists'
      ? null
      : { kind: segment, text, filters: buildWorkFilters(selectedOptions, segment) };
  const hasFilters = Object.keys(workQuery?.filters ?? {}).length > 0;

  function getResetAction(): Action | undefined {
    if (hasFilters) {
      return { label: t('explore.clearFilters'), onPress: () => setSelectedOptions([]) };
    }
    return text === '' ? undefined : { label: t('common.clearSearch'), onPress: () => setText('') };
  }

  const resetAction = getResetAction();
  const noWorksKey = hasFilters ? 'explore.noFilteredWorks' : 'explore.noWorks';
  const noMatchesKey = workQuery ? noWorksKey : 'explore.noArtists';
  const emptyState = (
    <>
      <SegmentMatches text={text} selectedOptions={selectedOptions} onSelect={setSegment} />
      <EmptyState
        icon={SearchX}
        // Without a text or a filter, a segment is empty only when the catalogue lacks its source.
        title={t(resetAction ? noMatchesKey : 'settings.incompleteCatalogue')}
        message={workQuery && text !== '' ? t('explore.placeHint') : undefined}
        action={resetAction}
      />
    </>
  );

  return (
    <>
      <View style={styles.header}>
        {hasTitle && <ScreenTitle title={t('common.tabs.Explore')} />}
        <View style={styles.controls}>
          <SearchField
            placeholder={t(workQuery ? 'explore.searchWorks' : 'explore.searchArtists')}
            value={text}
            onChangeText={setText}
          />
          <SegmentedTabs
            segments={SEGMENTS}
            selectedSegment={segment}
            getLabel={(segmentId) => t(`explore.segments.${segmentId}`)}
            onSelect={setSegment}
          />
          {workQuery && (
            <FilterBar
              query={workQuery}
              selectedOptions={selectedOptions}
              onChange={setSelectedOptions}
            />
          )}
        </View>
      </View>
      {workQuery ? (
        <WorkResults query={workQuery} emptyState={emptyState} />
      ) : (
        <ArtistResults text={text} emptyState={emptyState} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.margin },
  controls: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});
