import { type } from 'arktype';

import placeCategories from '../../content/place-categories.json';
import { PLACE_CATEGORIES } from '../../src/domain/place';
import type { PlaceLabel } from '../../src/domain/placeInventory';

const categorySchema = type.enumerated(...PLACE_CATEGORIES);

/**
 * Reads the model-labelled table of KGS objects whose type codes give no category or the wrong
 * one, or whose wording gives a poor name. It maps a category to names by KGS number.
 */
export function readPlaceLabels(): PlaceLabel[] {
  return Object.entries(placeCategories).flatMap(([category, namesByNumber]) =>
    Object.entries(namesByNumber).map(([kgsNumber, name]) => ({
      id: `kgs-${kgsNumber}`,
      name,
      category: categorySchema.assert(category),
      curation: 'label',
    })),
  );
}
