import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtistResults } from './ArtistResults';
import { FilterBar } from './FilterBar';
import { buildWorkFilters, type FilterOption } from './filterOption';
import { WorkResults } from './WorkResults';
import { ContentColumn } from '../../ui/ContentColumn';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SearchField } from '../../ui/SearchField';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { spacing } from '../../ui/tokens';

const SEGMENTS = ['artwork', 'photo', 'artists'] as const;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('artwork');
  const [text, setText] = useState('');
  const [selectedOptions, setSelectedOptions] = useState<FilterOption[]>([]);

  const workQuery =
    segment === 'artists'
      ? null
      : { kind: segment, text, filters: buildWorkFilters(selectedOptions) };
  const clearTextAction =
    text === '' ? undefined : { label: t('common.clearSearch'), onPress: () => setText('') };
  const clearFiltersAction =
    selectedOptions.length === 0
      ? undefined
      : { label: t('explore.clearFilters'), onPress: () => setSelectedOptions([]) };

  return (
    <>
      <ContentColumn>
        <ScreenTitle title={t('common.tabs.Explore')} />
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
      </ContentColumn>
      {workQuery ? (
        <WorkResults query={workQuery} resetAction={clearFiltersAction ?? clearTextAction} />
      ) : (
        <ArtistResults text={text} resetAction={clearTextAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});
