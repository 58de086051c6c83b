import { type, type Type } from 'arktype';

import type { Language } from '../../src/domain/language';
import { mapLanguages } from '../mapLanguages';

/** Returns the schema of an object that has one `valueSchema` value for each language. */
export function buildLocalizedSchema<Value>(
  valueSchema: Type<Value>,
): Type<Record<Language, Value>> {
  return type.raw(mapLanguages(() => valueSchema)) as Type<Record<Language, Value>>;
}
