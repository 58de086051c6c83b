import type { TFunction } from 'i18next';

import type { WorkDetail } from '../domain/catalogue/work';
import { getRecordUrl, isHoldingCollectionId } from '../domain/catalogue/workSource';
import { formatHolderName, formatInstitutionName } from './paintingLabels';
import { formatArtistName, formatWorkDate, formatWorkTitle } from './workLabels';

function joinRecorded(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatArtistNames({ artists }: WorkDetail, t: TFunction): string {
  return artists.map(({ name }) => formatArtistName(name, t)).join('; ');
}

/** Returns the institution and, where the work belongs to one, its holding collection. */
export function formatFullHolderName(work: WorkDetail, t: TFunction): string {
  const institutionName = work.institution ? formatInstitutionName(work.institution, t) : '';
  const collectionName = isHoldingCollectionId(work.source) ? formatHolderName(work, t) : '';
  return joinRecorded([institutionName, collectionName], ', ');
}

/** Returns `Artists: Title, date. Holder, shelf mark. URL`, without the unrecorded parts. */
export function formatCitation(work: WorkDetail, t: TFunction): string {
  // Square brackets mark a title that the record does not contain.
  const title = work.title || `[${formatWorkTitle(work, t)}]`;
  const datedTitle = `${title}, ${formatWorkDate(work.date, t) || t('work.citation.undated')}`;
  const sentences = [
    joinRecorded([formatArtistNames(work, t), datedTitle], ': '),
    joinRecorded([formatFullHolderName(work, t), work.shelfMark], ', '),
  ].map((sentence) => sentence.replace(/\.$/, ''));
  return joinRecorded([...sentences, getRecordUrl(work)], '. ');
}

/** Returns one line each for the title, the artists and date, the holder and the record's URL. */
export function formatShareText(work: WorkDetail, t: TFunction): string {
  const byline = joinRecorded([formatArtistNames(work, t), formatWorkDate(work.date, t)], ', ');
  return joinRecorded(
    [formatWorkTitle(work, t), byline, formatFullHolderName(work, t), getRecordUrl(work)],
    '\n',
  );
}
