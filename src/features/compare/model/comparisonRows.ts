import type { TFunction } from 'i18next';

import type { WorkDetail } from '../../../domain/catalogue/work';
import { formatHolderName, formatMaterials } from '../../../i18n/paintingLabels';
import { formatWorkDate } from '../../../i18n/workLabels';

/** Fields of the publisher's record. */
export const RECORD_FIELDS = [
  'artist',
  'date',
  'technique',
  'dimensions',
  'holdingCollection',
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

function listValues(work: WorkDetail, field: Field, t: TFunction): FieldValue[] {
  switch (field) {
    case 'artist':
      return work.artists.map(({ id, name }) => ({ key: id, label: name }));
    case 'date':
      return createValues([formatWorkDate(work.date, t)]);
    case 'technique':
      return createValues(
        work.techniques?.map(({ id }) => t(`vocabulary.techniques.${id}`)) ?? [
          work.technique || formatMaterials(work, t),
        ],
      );
    case 'dimensions':
      return createValues([work.dimensions]);
    case 'holdingCollection':
      return createValues([formatHolderName(work, t)]);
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

function buildRow(works: WorkDetail[], field: Field, t: TFunction): ComparisonRow {
  const valueLists = works.map((work) => listValues(work, field, t));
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
): ComparisonRow[] {
  return fields
    .map((field) => buildRow(works, field, t))
    .filter(({ cells }) => cells.some((values) => values.length > 0));
}

export function countSharedValues(rows: ComparisonRow[]): number {
  return rows.flatMap(({ cells }) => cells[0] ?? []).filter((value) => value.isShared).length;
}
