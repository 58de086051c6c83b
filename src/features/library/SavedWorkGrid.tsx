import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayAllButton } from '../../components/audio/PlayAllButton';
import { QueryContent } from '../../components/states/QueryContent';
import { UnavailableRow } from '../../components/states/UnavailableRow';
import { WorkCard } from '../../components/work/WorkCard';
import { buildWorkPlaylist } from '../../domain/playlist';
import { usePagedWorkReferences, type WorkReference } from '../../queries/workReferences';
import { TextLink } from '../../ui/controls/TextLink';
import { Sheet } from '../../ui/layout/Sheet';
import { Grid } from '../../ui/lists/Grid';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { RemoveWorksForm } from './RemoveWorksForm';

interface SavedWorkGridProps {
  workIds: string[];
  title: ReactNode;
  /** Adds "Play all". */
  playlistTitle?: string;
  emptyState: ReactNode;
  /** A mutation's `mutateAsync`: its identity is stable, and it reports its own failure. */
  onRemove: (workIds: string[]) => Promise<unknown>;
}

/** The works of a library list, with their count and a sheet that removes some of them. */
export function SavedWorkGrid({
  workIds,
  title,
  playlistTitle,
  emptyState,
  onRemove,
}: SavedWorkGridProps): ReactNode {
  const { t } = useTranslation();
  const { referencesQuery, loadMoreReferences } = usePagedWorkReferences(workIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const renderCell = useCallback(
    ({ workId, work }: WorkReference) =>
      work ? (
        <WorkCard work={work} />
      ) : (
        <UnavailableRow onRemove={() => onRemove([workId]).catch(() => undefined)} />
      ),
    [onRemove],
  );

  const header = (
    <>
      {title}
      {workIds.length > 0 && (
        <View style={styles.summary}>
          <Text colour="textSecondary">{t('common.workCount', { count: workIds.length })}</Text>
          <TextLink label={t('library.removeWorks')} onPress={() => setIsSheetOpen(true)} />
        </View>
      )}
      {playlistTitle !== undefined && (
        <PlayAllButton
          playlist={buildWorkPlaylist(playlistTitle, workIds)}
          variant="primary"
          style={styles.playButton}
        />
      )}
    </>
  );

  return (
    <QueryContent query={referencesQuery}>
      {(references) => (
        <>
          <Grid
            data={references}
            keyExtractor={(reference) => reference.workId}
            renderCell={renderCell}
            onEndReached={loadMoreReferences}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
          />
          <Sheet title={t('library.removeWorks')} isOpen={isSheetOpen} onClose={closeSheet}>
            <RemoveWorksForm
              references={references}
              onEndReached={loadMoreReferences}
              onRemove={onRemove}
              onRemoved={closeSheet}
            />
          </Sheet>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  playButton: { marginBottom: spacing.md },
  summary: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    // Cancels the title's bottom padding, because the link's touch target has its own.
    marginTop: -spacing.sm,
  },
});
