import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayAllButton } from '../../../components/audio/PlayAllButton';
import { HeaderActions } from '../../../components/HeaderActions';
import { QueryContent } from '../../../components/states/QueryContent';
import { buildExhibitionPlaylist } from '../../../domain/library/exhibitionPlaylist';
import type { Exhibition } from '../../../domain/library/records';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../../hooks/useDestructiveConfirmation';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { IconButton } from '../../../ui/controls/IconButton';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import {
  useDeleteExhibitionMutation,
  useExhibitionQuery,
  useUpdateExhibitionTextsMutation,
} from './exhibitionQueries';
import { ExhibitionTextsSheet } from './ExhibitionTextsSheet';
import { ExhibitionWorkList } from './ExhibitionWorkList';
import { SharePdfButton } from './pdf/SharePdfButton';

function ExhibitionEditor({ exhibition }: { exhibition: Exhibition }): ReactNode {
  const { id, title, intro, workIds } = exhibition;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutateAsync: updateTexts } = useUpdateExhibitionTextsMutation(id);
  const { mutate: deleteExhibition } = useDeleteExhibitionMutation();
  const [isEditingTexts, setIsEditingTexts] = useState(false);
  const hasWorks = workIds.length > 0;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('exhibitions.deleteTitle', { title }),
      message: t('exhibitions.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deleteExhibition(id);
    closeScreen();
  }

  const header = (
    <>
      <ScreenTitle title={title} variant="title" />
      {intro !== '' && (
        <Text variant="prose" numberOfLines={4} style={styles.intro}>
          {intro}
        </Text>
      )}
      <ButtonRow>
        <Button
          label={t('exhibitions.preview')}
          icon={Eye}
          variant="primary"
          onPress={() => navigation.navigate('ExhibitionPreview', { exhibitionId: id })}
        />
        {hasWorks && <PlayAllButton playlist={buildExhibitionPlaylist(exhibition)} />}
        {hasWorks && <SharePdfButton exhibition={exhibition} />}
      </ButtonRow>
    </>
  );

  return (
    <>
      <HeaderActions>
        <IconButton
          label={t('exhibitions.editTexts')}
          icon={Pencil}
          onPress={() => setIsEditingTexts(true)}
        />
        <IconButton label={t('exhibitions.delete')} icon={Trash} onPress={confirmDeletion} />
      </HeaderActions>
      <ExhibitionWorkList exhibition={exhibition} header={header} />
      <ExhibitionTextsSheet
        title={t('exhibitions.editTexts')}
        isOpen={isEditingTexts}
        draftKey={`exhibitionTexts/${id}`}
        initialTexts={{ title, intro }}
        onSave={updateTexts}
        onClose={() => setIsEditingTexts(false)}
      />
    </>
  );
}

export function ExhibitionScreen({
  route,
}: StaticScreenProps<{ exhibitionId: string }>): ReactNode {
  return (
    <QueryContent query={useExhibitionQuery(route.params.exhibitionId)}>
      {(exhibition) => <ExhibitionEditor key={exhibition.id} exhibition={exhibition} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.md },
});
