import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StoryCard } from '../../components/exhibition/StoryCard';
import { getDailyItem } from '../../domain/catalogue/dailyWork';
import type { IsoDate } from '../../domain/time/zurichTime';
import { useStoriesQuery } from '../../queries/snapshotFiles';
import { Section } from '../../ui/layout/Section';

export function DailyStorySection({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const story = getDailyItem(useStoriesQuery().data ?? [], date);
  if (!story) return null;

  return (
    <Section title={t('today.story')}>
      <StoryCard story={story} />
    </Section>
  );
}
