import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';
import type { CalendarState } from '../usePlanActions';
import { CalendarStatus } from './CalendarStatus';

interface ExportBarProps {
  calendarState: CalendarState;
  selectedCount: number;
  hasEvents: boolean;
  onExport: () => void;
}

export function ExportBar({
  calendarState,
  selectedCount,
  hasEvents,
  onExport,
}: ExportBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label =
    selectedCount === 0 && hasEvents
      ? t('dayPlanner.calendar.removeAll')
      : t('dayPlanner.calendar.export', { selectedCount });

  return (
    <ContentColumn style={[styles.bar, { borderColor: palette.separator }]}>
      <ScrollView alwaysBounceVertical={false}>
        <CalendarStatus {...calendarState} />
      </ScrollView>
      <Button
        label={label}
        variant="primary"
        isBusy={calendarState.isBusy}
        isDisabled={selectedCount === 0 && !hasEvents}
        onPress={onExport}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // At large text sizes the status scrolls, so that the button and the stops stay visible.
  bar: { borderTopWidth: 1, maxHeight: '60%', paddingBottom: spacing.sm, paddingTop: spacing.xs },
});
