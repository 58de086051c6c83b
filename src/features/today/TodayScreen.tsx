import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkCard } from '../../components/work/WorkCard';
import { getDailyWork } from '../../domain/catalogue/dailyWork';
import { addDays, type IsoDate } from '../../domain/time/zurichTime';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { useZurichDate } from '../../services/useZurichDate';
import { Banner } from '../../ui/feedback/Banner';
import { Section } from '../../ui/layout/Section';
import { Grid } from '../../ui/lists/Grid';
import { spacing } from '../../ui/tokens';
import { DailyPaintingSection } from './DailyPaintingSection';
import { DailyStorySection } from './DailyStorySection';
import { DailyWorkCard } from './DailyWorkCard';
import { DateHeading } from './DateHeading';
import { TodayPlanCards } from './TodayPlanCards';

const PREVIOUS_DAY_COUNT = 30;

function PreviousDayCard({ date }: { date: IsoDate }): ReactNode {
  const { snapshot } = useServices();
  const caption = formatDate(date, useLanguage(), 'dayAndMonth');
  return <WorkCard work={getDailyWork(snapshot.dailyWorks, date)} caption={caption} />;
}

function renderPreviousDay(date: IsoDate): ReactNode {
  return <PreviousDayCard date={date} />;
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshot } = useServices();
  const today = useZurichDate();
  const gridRef = useRef<FlashListRef<IsoDate>>(null);
  useScrollToTop(gridRef);

  return (
    <Grid
      ref={gridRef}
      data={Array.from({ length: PREVIOUS_DAY_COUNT }, (_, index) => addDays(today, -1 - index))}
      keyExtractor={(date) => date}
      renderCell={renderPreviousDay}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <DateHeading date={today} />
            <TodayPlanCards />
            <DailyWorkCard work={getDailyWork(snapshot.dailyWorks, today)} />
          </View>
          <DailyPaintingSection date={today} />
          <DailyStorySection date={today} />
          <View style={styles.quiz}>
            <Banner
              icon={Lightbulb}
              caption={t('today.quizCaption')}
              title={t('today.quizTitle')}
              onPress={() => navigation.navigate('Quiz')}
            />
          </View>
          <Section title={t('today.previousDays')} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  quiz: { marginTop: spacing.lg },
});
