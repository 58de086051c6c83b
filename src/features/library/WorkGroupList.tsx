import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import { loadNextPage } from '../../queries/catalogueQuery';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { List } from '../../ui/lists/List';
import type { GroupKind } from './workGroup';

interface WorkGroupListProps<Group> {
  kind: GroupKind;
  icon: LucideIcon;
  query: UseInfiniteQueryResult<Group[]>;
  renderGroup: (group: Group) => ReactElement;
  onCreate: () => void;
}

export function WorkGroupList<Group extends { id: string }>(
  props: WorkGroupListProps<Group>,
): ReactNode {
  const { kind, icon, query, renderGroup, onCreate } = props;
  const { t } = useTranslation();
  const createAction = { label: t(`${kind}.create`), onPress: onCreate };

  return (
    <QueryContent query={query}>
      {(groups) => (
        <>
          {groups.length > 0 && (
            <HeaderActions>
              <IconButton icon={Plus} {...createAction} />
            </HeaderActions>
          )}
          <List
            data={groups}
            keyExtractor={(group) => group.id}
            renderItem={({ item }) => renderGroup(item)}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={<ScreenTitle title={t(`${kind}.title`)} />}
            ListEmptyComponent={
              <EmptyState
                icon={icon}
                title={t(`${kind}.emptyTitle`)}
                message={t(`${kind}.emptyMessage`)}
                action={createAction}
              />
            }
          />
        </>
      )}
    </QueryContent>
  );
}
