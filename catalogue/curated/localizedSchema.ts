import { type, type Type } from 'arktype';

import { type Language, LANGUAGES } from '../../src/domain/language';

/** Returns the schema of an object that has one `valueSchema` value for each language. */
export function buildLocalizedSchema<Value>(
  valueSchema: Type<Value>,
): Type<Record<Language, Value>> {
  const definition = Object.fromEntries(LANGUAGES.map((language) => [language, valueSchema]));
  return type.raw(definition) as Type<Record<Language, Value>>;
}
