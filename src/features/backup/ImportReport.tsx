import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryChanges } from '../../domain/library/merge/mergeLibraries';
import type { MergeConflict } from '../../domain/library/merge/mergeSection';
import type { WishlistItem } from '../../domain/library/records';
import { useOpenJournalEntry } from '../../hooks/useOpenJournalEntry';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { usePlaceQuery } from '../../queries/places';
import { TextLink } from '../../ui/controls/TextLink';
import { Notice } from '../../ui/feedback/Notice';
import { formatImportReport } from './backupMessages';
import { ConflictRow } from './ConflictRow';

/** The report is not virtualized, so it mounts its rows in batches. */
const ROW_BATCH_SIZE = 20;

function WishlistConflictRow({ conflict }: { conflict: MergeConflict<WishlistItem> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = usePlaceQuery(conflict.record.placeId).data?.name;
  return (
    <ConflictRow
      title={name ? t('backup.report.wishlistItem', { name }) : t('wishlist.title')}
      conflict={conflict}
      onPress={() => navigation.navigate('Wishlist')}
    />
  );
}

function useConflictRows(changes: LibraryChanges): ReactNode[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openJournalEntry = useOpenJournalEntry();

  return [
    ...changes.journalEntries.conflicts.map(({ record, ...conflict }) => (
      <ConflictRow
        key={`journalEntry/${record.id}`}
        title={t('backup.report.journalEntry', { date: formatDate(record.date, language) })}
        conflict={conflict}
        onPress={() => openJournalEntry({ entryId: record.id })}
      />
    )),
    ...changes.wishlistItems.conflicts.map((conflict) => (
      <WishlistConflictRow key={`wishlistItem/${conflict.record.placeId}`} conflict={conflict} />
    )),
    ...changes.exhibitions.conflicts.map(({ record, ...conflict }) => (
      <ConflictRow
        key={`exhibition/${record.id}`}
        title={t('backup.report.exhibition', { name: record.title })}
        conflict={conflict}
        onPress={() => navigation.navigate('Exhibition', { exhibitionId: record.id })}
      />
    )),
    ...changes.dayPlans.conflicts.map(({ record, ...conflict }) => (
      <ConflictRow
        key={`dayPlan/${record.id}`}
        title={t('backup.report.dayPlan', {
          name: record.title || formatDate(record.date, language),
        })}
        conflict={conflict}
        onPress={() => navigation.navigate('DayPlan', { planId: record.id })}
      />
    )),
    ...changes.collections.conflicts.map(({ record, ...conflict }) => (
      <ConflictRow
        key={`collection/${record.id}`}
        title={t('backup.report.collection', { name: record.name })}
        conflict={conflict}
        onPress={() => navigation.navigate('Collection', { collectionId: record.id })}
      />
    )),
  ];
}

/** The counts of an import, and a link to each record whose two versions were in conflict. */
export function ImportReport({ changes }: { changes: LibraryChanges }): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const rows = useConflictRows(changes);
  return (
    <>
      <Notice message={formatImportReport(changes, t)} />
      {rows.slice(0, rowCount)}
      {rows.length > rowCount && (
        <TextLink
          label={t('library.addWork.showMore')}
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
    </>
  );
}
