import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/QueryContent';
import { useStartDayPlan } from '../../components/useStartDayPlan';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useDayPlansQuery } from '../../queries/dayPlans';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TextLink } from '../../ui/TextLink';
import { PlanRow } from './PlanRow';

export function DayPlansScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plansQuery = useDayPlansQuery();
  const { startDayPlan } = useStartDayPlan();
  const createAction = {
    label: t('dayPlanner.create'),
    onPress: () => startDayPlan({ title: '', placeIds: [] }),
  };

  return (
    <QueryContent query={plansQuery}>
      {(plans) => (
        <>
          {plans.length > 0 && (
            <HeaderActions>
              <IconButton {...createAction} icon={Plus} />
            </HeaderActions>
          )}
          <List
            data={plans}
            onEndReached={() => loadNextPage(plansQuery)}
            keyExtractor={(plan) => plan.id}
            renderItem={({ item }) => (
              <PlanRow
                plan={item}
                onPress={() => navigation.navigate('DayPlan', { planId: item.id })}
              />
            )}
            ListHeaderComponent={<ScreenTitle title={t('dayPlanner.title')} />}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarDays}
                title={t('dayPlanner.emptyTitle')}
                message={t('dayPlanner.emptyMessage')}
                action={createAction}
              />
            }
            ListFooterComponent={
              <TextLink
                label={t('dayPlanner.browseTours')}
                onPress={() => navigation.navigate('Tours')}
              />
            }
          />
        </>
      )}
    </QueryContent>
  );
}
