import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkDetail } from '../../../domain/catalogue/work';
import { useFavouritesQuery } from '../../../queries/favourites';
import { useHistoryQuery } from '../../../queries/history';
import { SegmentedTabs } from '../../../ui/controls/SegmentedTabs';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { spacing } from '../../../ui/tokens';
import type { SelectionProps } from './CandidateList';
import { ConnectionsTab, LibraryTab, SearchTab } from './PickerTabs';

const TABS = ['search', 'favourites', 'recent'] as const;
const TABS_WITH_CONNECTIONS = ['connections', 'favourites', 'recent', 'search'] as const;
const EMPTY_STATE_ICONS = { connections: Link, favourites: Heart, recent: Clock };

type Tab = (typeof TABS_WITH_CONNECTIONS)[number];

interface WorkPickerProps extends SelectionProps {
  /** When it is given, the picker opens with the connections of this work. */
  referenceWork?: WorkDetail;
}

/** The content of every sheet that selects works. The search ignores `excludedIds`. */
export function WorkPicker({
  referenceWork,
  excludedIds,
  ...selectionProps
}: WorkPickerProps): ReactNode {
  const { t } = useTranslation();
  const tabs = referenceWork ? TABS_WITH_CONNECTIONS : TABS;
  const [tab, setTab] = useState<Tab>(tabs[0]);
  const libraryQueries = {
    favourites: useFavouritesQuery({ enabled: tab === 'favourites' }),
    recent: useHistoryQuery(),
  };

  function renderTab(): ReactNode {
    if (tab === 'search') return <SearchTab {...selectionProps} />;

    const emptyState = (
      <EmptyState
        icon={EMPTY_STATE_ICONS[tab]}
        title={t(`work.picker.empty.${tab}`)}
        action={{ label: t('work.picker.searchCatalogue'), onPress: () => setTab('search') }}
      />
    );
    const tabProps = { emptyState, excludedIds, ...selectionProps };
    if (tab !== 'connections') return <LibraryTab query={libraryQueries[tab]} {...tabProps} />;
    return referenceWork && <ConnectionsTab referenceWork={referenceWork} {...tabProps} />;
  }

  return (
    <>
      <ContentColumn>
        <SegmentedTabs<Tab>
          segments={tabs}
          selectedSegment={tab}
          getLabel={(segment) => t(`work.picker.tabs.${segment}`)}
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
