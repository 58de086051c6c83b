import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayAllButton } from '../../components/audio/PlayAllButton';
import { ExhibitionPresentation } from '../../components/exhibition/ExhibitionPresentation';
import { QueryContent } from '../../components/states/QueryContent';
import { UnavailableState } from '../../components/states/UnavailableState';
import type { Story } from '../../domain/catalogue/story';
import { buildExhibitionPlaylist } from '../../domain/library/exhibitionPlaylist';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useCreateExhibitionMutation } from '../../queries/exhibitions';
import { useStoriesQuery } from '../../queries/snapshotFiles';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';

function StoryActions({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const guardWrite = useWriteGuard();
  const { mutateAsync: createExhibition } = useCreateExhibitionMutation();
  const playlist = { ...buildExhibitionPlaylist(story), isModelWritten: true };
  // As part of the introduction, the credit reaches the preview, the audio guide and the PDF.
  const copy = { ...story, intro: `${story.intro}\n\n${t('stories.copyCredit')}` };

  function openCopy(exhibitionId: string): void {
    dialogs.showToast(t('stories.copied'));
    navigation.navigate('Exhibition', { exhibitionId });
  }

  return (
    <ButtonRow>
      <PlayAllButton playlist={playlist} variant="primary" />
      <Button
        label={t('stories.copy')}
        icon={Copy}
        onPress={() => guardWrite(() => createExhibition(copy), openCopy)}
      />
    </ButtonRow>
  );
}

export function StoryScreen({ route }: StaticScreenProps<{ storyId: string }>): ReactNode {
  const { t } = useTranslation();

  function renderStory(stories: Story[]): ReactNode {
    const story = stories.find(({ id }) => id === route.params.storyId);
    if (!story) return <UnavailableState />;
    return (
      <ExhibitionPresentation
        key={story.id}
        exhibition={story}
        subtitle={t('stories.modelWritten')}
        actions={<StoryActions story={story} />}
      />
    );
  }

  return <QueryContent query={useStoriesQuery()}>{renderStory}</QueryContent>;
}
