import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/states/QueryContent';
import type { DayPlanInput, EndpointRole, PlanEndpoint } from '../../../domain/library/dayPlan';
import type { PlanEdit } from '../../../domain/library/planEdits';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/controls/Button';
import { SearchField } from '../../../ui/controls/SearchField';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { Sheet } from '../../../ui/layout/Sheet';
import { List } from '../../../ui/lists/List';
import { ListRow } from '../../../ui/lists/ListRow';
import { ResultSummary } from '../../../ui/lists/ResultSummary';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { TextButton } from '../TextButton';
import { useTransportStopSearchQuery } from './useTransportStopSearchQuery';

interface EndpointPickerProps {
  plan: DayPlanInput;
  endpointRole: EndpointRole;
  /** Null removes the endpoint. */
  onSelect: (endpoint: PlanEndpoint | null) => void;
}

function EndpointShortcuts({ plan, endpointRole, onSelect }: EndpointPickerProps): ReactNode {
  const { t } = useTranslation();
  const { origin, [endpointRole]: current } = plan;
  return (
    <ScrollScreen>
      <View style={styles.shortcuts}>
        <Text colour="textSecondary">{t('dayPlanner.endpoint.hint')}</Text>
        {origin && origin.number !== current?.number && (
          <Button
            label={t('dayPlanner.endpoint.returnTo', { name: origin.name })}
            variant="primary"
            onPress={() => onSelect(origin)}
          />
        )}
        {current && (
          <TextButton
            label={t('dayPlanner.endpoint.remove', { name: current.name })}
            icon={Trash}
            onPress={() => onSelect(null)}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

function SearchResults({
  text,
  onSelect,
}: { text: string } & Pick<EndpointPickerProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const isCatalogueIncomplete = useServices().snapshot.manifest.missingSources.length > 0;
  return (
    <QueryContent query={useTransportStopSearchQuery(text)}>
      {({ rows: stops, correctedText }) => (
        <List
          // A new search starts at the top of the list.
          key={text}
          data={stops}
          keyExtractor={(stop) => String(stop.number)}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={t(`dayPlanner.endpoint.modes.${item.mode}`)}
              onPress={() => onSelect(item)}
            />
          )}
          ListHeaderComponent={
            <ResultSummary
              countLabel={t('dayPlanner.endpoint.resultCount', { count: stops.length })}
              correctedText={correctedText}
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('dayPlanner.endpoint.noMatch')}
              message={isCatalogueIncomplete ? t('settings.incompleteCatalogue') : undefined}
            />
          }
        />
      )}
    </QueryContent>
  );
}

function EndpointPicker(props: EndpointPickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <>
      <ContentColumn>
        <SearchField
          placeholder={t('dayPlanner.endpoint.search')}
          value={text}
          onChangeText={setText}
        />
      </ContentColumn>
      {text.trim() === '' ? (
        <EndpointShortcuts {...props} />
      ) : (
        <SearchResults text={text} onSelect={props.onSelect} />
      )}
    </>
  );
}

interface EndpointSheetProps extends Omit<EndpointPickerProps, 'onSelect'> {
  isOpen: boolean;
  onEdit: (edit: PlanEdit) => void;
  onClose: () => void;
}

/** Selects the public transport stop at which the plan starts or ends. */
export function EndpointSheet({
  plan,
  endpointRole,
  isOpen,
  onEdit,
  onClose,
}: EndpointSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectEndpoint(endpoint: PlanEndpoint | null): void {
    // The controls stay mounted during the closing animation of the sheet.
    if (!isOpen) return;
    onEdit(() => ({ [endpointRole]: endpoint }));
    onClose();
  }

  return (
    <Sheet title={t(`dayPlanner.${endpointRole}.title`)} isOpen={isOpen} onClose={onClose}>
      <EndpointPicker
        key={endpointRole}
        plan={plan}
        endpointRole={endpointRole}
        onSelect={selectEndpoint}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.md, paddingTop: spacing.md },
});
