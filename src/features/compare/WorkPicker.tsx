import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkSearchList } from '../../components/work/WorkSearchList';
import type { WorkDetail } from '../../domain/catalogue/work';
import { formatConnectionReason } from '../../i18n/connectionLabels';
import { useFavouritesQuery } from '../../queries/favourites';
import { useHistoryQuery } from '../../queries/history';
import { useConnectionsQuery } from '../../queries/works';
import { SegmentedTabs } from '../../ui/controls/SegmentedTabs';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { spacing } from '../../ui/tokens';
import { CandidateList, SavedCandidateList } from './CandidateList';

const SOURCES = ['connections', 'favourites', 'recent', 'search'] as const;
const EMPTY_STATE_ICONS = { connections: Link, favourites: Heart, recent: Clock };

interface WorkPickerProps {
  /** The work whose connections are offered. */
  referenceWork: WorkDetail;
  /** Omitted from every source except the search. */
  excludedWorkIds: string[];
  onSelect: (workId: string) => void;
}

export function WorkPicker({
  referenceWork,
  excludedWorkIds,
  onSelect,
}: WorkPickerProps): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('connections');
  const connectionsQuery = useConnectionsQuery(referenceWork);
  const libraryQueries = { favourites: useFavouritesQuery(), recent: useHistoryQuery() };

  function renderSource(): ReactNode {
    if (source === 'search') return <WorkSearchList onSelect={onSelect} />;

    const emptyState = (
      <EmptyState
        icon={EMPTY_STATE_ICONS[source]}
        title={t(`compare.empty.${source}`)}
        action={{ label: t('compare.searchCatalogue'), onPress: () => setSource('search') }}
      />
    );
    const listProps = { emptyState, excludedWorkIds, onSelect };
    if (source === 'connections') {
      return (
        <QueryContent query={connectionsQuery}>
          {(connections) => (
            <CandidateList
              candidates={connections.map(({ work, reason }) => ({
                work,
                subtitle: formatConnectionReason(reason, t),
              }))}
              {...listProps}
            />
          )}
        </QueryContent>
      );
    }
    return (
      <QueryContent<{ workId: string }[]> query={libraryQueries[source]}>
        {(entries) => (
          <SavedCandidateList workIds={entries.map(({ workId }) => workId)} {...listProps} />
        )}
      </QueryContent>
    );
  }

  return (
    <>
      <ContentColumn>
        <SegmentedTabs
          segments={SOURCES}
          selectedSegment={source}
          getLabel={(segment) => t(`compare.sources.${segment}`)}
          onSelect={setSource}
        />
      </ContentColumn>
      <View key={source} style={styles.source}>
        {renderSource()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1, paddingTop: spacing.xs },
});
