import type { Institution } from '../../src/domain/catalogue/institution';
import type { Place } from '../../src/domain/catalogue/place';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { InstitutionTable } from '../curated/institutions';
import { createPlaceIdResolver } from '../places/placeIdResolver';

export interface InstitutionRegistry {
  /** Returns the id of the first holder with a place, else of the first holder. */
  resolveInstitutionId(holderLabels: string[]): string | null;
  listInstitutions(): Institution[];
}

/** A label that `table` lacks becomes an institution of its own, without a place. */
export function createInstitutionRegistry(
  table: InstitutionTable,
  places: Place[],
): InstitutionRegistry {
  const ignoredKeys = new Set(table.ignoredLabels.map(getLabelKey));
  const ambiguousKeys = new Set(table.ambiguousLabels.map(getLabelKey));
  const institutionsByKey = new Map<string, Institution>();
  const resolvePlaceId = createPlaceIdResolver(places);
  for (const { id, name, placeId = null, labels = [] } of table.institutions) {
    const institution = { id, name, placeId: resolvePlaceId(placeId) };
    for (const key of new Set([name, ...labels].map(getLabelKey))) {
      if (institutionsByKey.has(key) || ambiguousKeys.has(key)) {
        throw new Error(`The label ${key} of institution ${id} is ambiguous`);
      }
      institutionsByKey.set(key, institution);
    }
  }

  return {
    resolveInstitutionId(holderLabels) {
      const labels = holderLabels.filter((label) => !ignoredKeys.has(getLabelKey(label)));
      const name =
        labels.find((label) => institutionsByKey.get(getLabelKey(label))?.placeId) ?? labels[0];
      if (name === undefined) return null;

      const key = getLabelKey(name);
      const institution = institutionsByKey.get(key) ?? { id: `label-${key}`, name, placeId: null };
      institutionsByKey.set(key, institution);
      return institution.id;
    },
    listInstitutions: () => [...new Set(institutionsByKey.values())],
  };
}

function getLabelKey(label: string): string {
  return normalizeText(label).replaceAll(' ', '-');
}
