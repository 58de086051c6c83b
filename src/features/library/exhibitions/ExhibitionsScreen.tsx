import { useNavigation } from '@react-navigation/native';
import Frame from 'lucide-react-native/icons/frame';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateExhibitionMutation } from '../../../queries/exhibitions';
import { CoverCard } from '../CoverCard';
import { WorkGroupList } from '../WorkGroupList';
import { useExhibitionsQuery } from './exhibitionQueries';
import { ExhibitionTextsSheet } from './ExhibitionTextsSheet';

export function ExhibitionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exhibitionsQuery = useExhibitionsQuery();
  const { mutateAsync: createExhibition } = useCreateExhibitionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <WorkGroupList
        kind="exhibitions"
        icon={Frame}
        query={exhibitionsQuery}
        renderGroup={({ id, title, workIds }) => (
          <CoverCard
            title={title}
            workIds={workIds}
            onPress={() => navigation.navigate('Exhibition', { exhibitionId: id })}
          />
        )}
        onCreate={() => setIsSheetOpen(true)}
      />
      <ExhibitionTextsSheet
        title={t('exhibitions.create')}
        isOpen={isSheetOpen}
        draftKey="newExhibition"
        initialTexts={{ title: '', intro: '' }}
        onSave={(texts) => createExhibition({ ...texts, workIds: [] })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
