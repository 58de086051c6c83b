import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';
import type { CalendarState } from '../usePlanActions';
import { CalendarStatus } from './CalendarStatus';
import type { SyncStatus } from './syncStatus';

interface ExportBarProps {
  calendarState: CalendarState;
  selectedCount: number;
  syncStatus: SyncStatus;
  onExport: () => void;
}

export function ExportBar({
  calendarState,
  selectedCount,
  syncStatus,
  onExport,
}: ExportBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasEvents = syncStatus !== 'notExported';

  function getLabel(): string {
    if (!hasEvents) return t('dayPlanner.calendar.export', { selectedCount });
    if (selectedCount === 0) return t('dayPlanner.calendar.removeAll');
    return t(
      syncStatus === 'upToDate' ? 'dayPlanner.calendar.resync' : 'dayPlanner.calendar.update',
    );
  }

  return (
    <ContentColumn style={[styles.bar, { borderColor: palette.separator }]}>
      <ScrollView alwaysBounceVertical={false}>
        <CalendarStatus {...calendarState} syncStatus={syncStatus} />
      </ScrollView>
      <Button
        label={getLabel()}
        variant={syncStatus === 'upToDate' ? 'secondary' : 'primary'}
        isBusy={calendarState.isBusy}
        isDisabled={selectedCount === 0 && !hasEvents}
        onPress={onExport}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // At large text sizes the status scrolls, so that the button and the stops stay visible.
  bar: {
    borderTopWidth: 1,
    gap: spacing.xxs,
    maxHeight: '60%',
    paddingBottom: spacing.sm,
    paddingTop: spacing.xxs,
  },
});
