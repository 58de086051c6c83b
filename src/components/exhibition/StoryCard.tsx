import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findBundledWork } from '../../domain/catalogue/bundledWorks';
import type { Story } from '../../domain/catalogue/story';
import { useServices } from '../../services/services';
import { PictureBanner } from '../work/PictureBanner';

/** Opens `story`. Its first work is the cover. */
export function StoryCard({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [coverWorkId = ''] = story.workIds;
  const coverWork = findBundledWork(useServices().snapshot, coverWorkId);
  if (!coverWork) return null;

  return (
    <PictureBanner
      work={coverWork}
      title={story.title}
      captions={[t('common.workCount', { count: story.workIds.length })]}
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
    />
  );
}
