import type { TFunction } from 'i18next';

import type { WorkDetail } from '../../../domain/catalogue/work';
import { getShelfMarkField } from '../../../domain/catalogue/workSource';
import type { Language } from '../../../domain/language';
import { formatFullHolderName } from '../../../i18n/citation';
import { formatDimensions, formatMaterials } from '../../../i18n/paintingLabels';
import { formatArtistName, formatWorkDate } from '../../../i18n/workLabels';

/** Fields of the publisher's record. */
export const RECORD_FIELDS = [
  'artist',
  'date',
  'technique',
  'genre',
  'dimensions',
  'holdingCollection',
  'shelfMark',
  'inventoryNumber',
] as const;

/** Fields that the catalogue build derives. */
export const DERIVED_FIELDS = ['canton', 'themes', 'colour'] as const;

type Field = (typeof RECORD_FIELDS | typeof DERIVED_FIELDS)[number];

interface FieldValue {
  /** The equality key, since two artists can have the same name. */
  key: string;
  label: string;
}

export interface ComparedValue extends FieldValue {
  isShared: boolean;
}

export interface ComparisonRow {
  field: Field;
  /** The values of each work, shared ones first. A cell is empty when nothing is recorded. */
  cells: ComparedValue[][];
}

function createValues(labels: (string | null)[]): FieldValue[] {
  return [...new Set(labels)].flatMap((label) => (label ? [{ key: label, label }] : []));
}

function listValues(
  work: WorkDetail,
  field: Field,
  t: TFunction,
  language: Language,
): FieldValue[] {
  switch (field) {
    case 'artist':
      return work.artists.map(({ id, name }) => ({ key: id, label: formatArtistName(name, t) }));
    case 'date':
      return createValues([formatWorkDate(work.date, t)]);
    case 'technique':
      return createValues(
        work.techniques?.map(({ id }) => t(`vocabulary.techniques.${id}`)) ?? [
          work.technique || formatMaterials(work, t),
        ],
      );
    case 'genre':
      return createValues(work.genres?.map((genre) => t(`vocabulary.genres.${genre}`)) ?? []);
    case 'dimensions':
      return createValues([formatDimensions(work, language)]);
    case 'holdingCollection':
      return createValues([formatFullHolderName(work, t)]);
    case 'shelfMark':
    case 'inventoryNumber':
      // Keyed by work, since two holders can assign the same number.
      return work.shelfMark ? [{ key: work.id, label: work.shelfMark }] : [];
    case 'canton':
      return createValues([work.canton && t(`vocabulary.cantons.${work.canton}`)]);
    case 'themes':
      return createValues(work.themes.map((theme) => t(`vocabulary.themes.${theme}`)));
    case 'colour':
      return createValues([work.colour && t(`vocabulary.colours.${work.colour}`)]);
  }
}

function includesValue(values: FieldValue[], { key }: FieldValue): boolean {
  return values.some((value) => value.key === key);
}

function buildRow(
  works: WorkDetail[],
  field: Field,
  t: TFunction,
  language: Language,
): ComparisonRow {
  const valueLists = works.map((work) => listValues(work, field, t, language));
  const [firstValues = [], secondValues = []] = valueLists;
  const sharedValues = firstValues.filter((value) => includesValue(secondValues, value));
  // The same order in both cells puts each shared value opposite its counterpart.
  const cells = valueLists.map((values) => [
    ...sharedValues.map((value) => ({ ...value, isShared: true })),
    ...values
      .filter((value) => !includesValue(sharedValues, value))
      .map((value) => ({ ...value, isShared: false })),
  ]);
  return { field, cells };
}

/** Compares one or two `works`. Omits a field that is recorded for none of them. */
export function buildComparisonRows(
  works: WorkDetail[],
  fields: readonly Field[],
  t: TFunction,
  language: Language,
): ComparisonRow[] {
  // Shelf marks and inventory numbers share one row.
  const hasShelfMark = works.some((work) => getShelfMarkField(work) === 'shelfMark');
  const omittedField = hasShelfMark ? 'inventoryNumber' : 'shelfMark';
  return fields
    .filter((field) => field !== omittedField)
    .map((field) => buildRow(works, field, t, language))
    .filter(({ cells }) => cells.some((values) => values.length > 0));
}

export function countSharedValues(rows: ComparisonRow[]): number {
  return rows.flatMap(({ cells }) => cells[0] ?? []).filter((value) => value.isShared).length;
}
