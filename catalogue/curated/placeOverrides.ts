import path from 'node:path';

import { type } from 'arktype';

import { PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import type { PlaceOverride } from '../../src/domain/places/placeInventory';
import { readJsonFile } from '../json';

const tableSchema = type
  .Record(type.enumerated(...PLACE_CATEGORIES), { '[string]': 'string > 0' })
  .partial()
  .onUndeclaredKey('reject');

/**
 * Reads the model-labelled table of KGS objects whose type codes give no category or the wrong
 * one, or whose description gives a poor name. It maps a category to names by KGS number.
 */
export function readPlaceOverrides(contentDirectory: string): PlaceOverride[] {
  const table = readJsonFile(path.join(contentDirectory, 'places/categories.json'), tableSchema);
  return PLACE_CATEGORIES.flatMap((category) =>
    Object.entries(table[category] ?? {}).map(([kgsNumber, name]) => ({
      id: `kgs-${kgsNumber}`,
      name,
      category,
      curation: 'override',
    })),
  );
}
