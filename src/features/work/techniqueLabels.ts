import type { TFunction } from 'i18next';

import type { Technique } from '../../domain/catalogue/annotations/technique';
import type { Work } from '../../domain/catalogue/work';

function formatTechnique({ id, qualifier }: Technique, t: TFunction): string {
  const name = t(`vocabulary.techniques.${id}`);
  return qualifier ? `${name}, ${t(`vocabulary.techniqueQualifiers.${qualifier}`)}` : name;
}

/** Returns the recorded text when it is not fixed vocabulary. */
export function formatWorkTechniques({ techniques, technique }: Work, t: TFunction): string {
  return techniques?.map((item) => formatTechnique(item, t)).join('; ') ?? technique;
}
