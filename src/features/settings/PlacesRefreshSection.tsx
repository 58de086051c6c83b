import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import type { PlaceSourceState } from '../../domain/catalogue/place';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import {
  useLastRefreshQuery,
  usePlaceSourceStatesQuery,
  useRefreshPlacesMutation,
} from './placesRefreshQueries';

interface SourceStatusRowProps {
  state: PlaceSourceState;
  hasFailed: boolean;
}

function SourceStatusRow({ state, hasFailed }: SourceStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const date = formatDate(state.date, useLanguage());
  return (
    <View accessible style={[styles.row, { borderColor: palette.separator }]}>
      <View style={styles.rowHeader}>
        <Text>{t(`refresh.sources.${state.sourceId}`)}</Text>
        <Text colour="textSecondary">{t('refresh.placeCount', { count: state.placeCount })}</Text>
      </View>
      <Text variant="caption" colour={hasFailed ? 'accent' : 'textSecondary'}>
        {t(hasFailed ? 'refresh.usingSavedData' : 'refresh.inventoryDate', { date })}
      </Text>
    </View>
  );
}

export function PlacesRefreshSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useServices();
  const statesQuery = usePlaceSourceStatesQuery();
  const { data: lastRefresh } = useLastRefreshQuery();
  const refreshMutation = useRefreshPlacesMutation();

  const failedSourceIds = lastRefresh?.failedSourceIds ?? [];
  const hasFailure = failedSourceIds.length > 0;
  const lastRefreshKey = hasFailure ? 'refresh.lastAttempt' : 'refresh.lastCheck';
  const footnote = lastRefresh
    ? t(lastRefreshKey, { date: formatDate(lastRefresh.date, language) })
    : t('refresh.manualOnly');

  function startRefresh(): void {
    refreshMutation.mutate(undefined, {
      onSuccess(result) {
        if (result.failedSourceIds.length === 0) dialogs.showToast(t('refresh.succeeded'));
      },
    });
  }

  return (
    <Section title={t('refresh.title')} footnote={footnote}>
      <QueryContent query={statesQuery}>
        {(states) =>
          states.map((state) => (
            <SourceStatusRow
              key={state.sourceId}
              state={state}
              hasFailed={failedSourceIds.includes(state.sourceId)}
            />
          ))
        }
      </QueryContent>
      {hasFailure && refreshMutation.isSuccess && <Notice message={t('refresh.failed')} />}
      <Button
        label={t('refresh.refreshData')}
        icon={RefreshCw}
        isBusy={refreshMutation.isPending}
        onPress={startRefresh}
        style={styles.button}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, paddingVertical: spacing.sm },
  rowHeader: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  button: { marginTop: spacing.sm },
});
