import type { TFunction } from 'i18next';

import { NATIONAL_LIBRARY } from '../domain/catalogue/holdingCollection';
import type { Institution } from '../domain/catalogue/institution';
import { type MaterialId, MEDIUM_IDS, SUPPORT_IDS } from '../domain/catalogue/paintings/material';
import type { Work, WorkDetail } from '../domain/catalogue/work';
import { WORK_SOURCES } from '../domain/catalogue/workSource';
import type { Language } from '../domain/language';
import { formatNumber } from './format';

/** Returns, for example, `Oil on canvas`, and an empty string when no material is recorded. */
export function formatMaterials({ materials = [] }: Work, t: TFunction): string {
  const [media, supports] = [MEDIUM_IDS, SUPPORT_IDS].map((ids: readonly MaterialId[]) =>
    ids
      .filter((id) => materials.includes(id))
      .map((id) => t(`vocabulary.materials.${id}`))
      .join(', '),
  );
  const text =
    media && supports
      ? t('vocabulary.mediaOnSupports', { media, supports })
      : `${media}${supports}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatGenres({ genres = [] }: Work, t: TFunction): string {
  return genres.map((id) => t(`vocabulary.genres.${id}`)).join(', ');
}

/** Returns height by width, or the recorded text where the two are not known. */
export function formatDimensions(work: Work, language: Language): string {
  const { heightCm, widthCm } = work;
  if (!heightCm || !widthCm) return work.dimensions;
  return `${formatNumber(heightCm, language)} × ${formatNumber(widthCm, language)} cm`;
}

/** Only the National Library has an official name in every language. */
export function formatInstitutionName({ id, name }: Institution, t: TFunction): string {
  return id === NATIONAL_LIBRARY.id ? t(NATIONAL_LIBRARY.nameKey) : name;
}

/** Returns the work's holding collection, else its institution, else an empty string. */
export function formatHolderName(
  { source, institution }: Pick<WorkDetail, 'source' | 'institution'>,
  t: TFunction,
): string {
  const { nameKey } = WORK_SOURCES[source];
  if (nameKey) return t(nameKey);
  return institution ? formatInstitutionName(institution, t) : '';
}
