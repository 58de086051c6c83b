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

const TABS = ['connections', 'favourites', 'recent', 'search'] as const;
const EMPTY_STATE_ICONS = { connections: Link, favourites: Heart, recent: Clock };

interface WorkPickerProps {
  /** The work whose connections are offered. */
  referenceWork: WorkDetail;
  /** Omitted from every tab except the search. */
  excludedWorkIds: string[];
  onSelect: (workId: string) => void;
}

export function WorkPicker({
  referenceWork,
  excludedWorkIds,
  onSelect,
}: WorkPickerProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('connections');
  const connectionsQuery = useConnectionsQuery(referenceWork);
  const libraryQueries = { favourites: useFavouritesQuery(), recent: useHistoryQuery() };

  function renderTab(): ReactNode {
    if (tab === 'search') return <WorkSearchList onSelect={onSelect} />;

    const emptyState = (
      <EmptyState
        icon={EMPTY_STATE_ICONS[tab]}
        title={t(`compare.empty.${tab}`)}
        action={{ label: t('compare.searchCatalogue'), onPress: () => setTab('search') }}
      />
    );
    const listProps = { emptyState, excludedWorkIds, onSelect };
    if (tab === 'connections') {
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
      <QueryContent<{ workId: string }[]> query={libraryQueries[tab]}>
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
          segments={TABS}
          selectedSegment={tab}
          getLabel={(segment) => t(`compare.tabs.${segment}`)}
          onSelect={setTab}
        />
      </ContentColumn>
      <View key={tab} style={styles.tab}>
        {renderTab()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingTop: spacing.xs },
});
