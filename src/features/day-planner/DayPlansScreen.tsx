import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import { useStartDayPlan } from '../../hooks/useStartDayPlan';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useDayPlansQuery } from '../../queries/dayPlans';
import { IconButton } from '../../ui/controls/IconButton';
import { TextLink } from '../../ui/controls/TextLink';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { List } from '../../ui/lists/List';
import { PlanRow } from './PlanRow';

export function DayPlansScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plansQuery = useDayPlansQuery();
  const { startDayPlan } = useStartDayPlan();
  const createAction = {
    label: t('dayPlanner.create'),
    onPress: () => startDayPlan({ title: '', stops: [] }),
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
