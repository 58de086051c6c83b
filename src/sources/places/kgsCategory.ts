import type { PlaceCategory } from '../../domain/catalogue/place';

// prettier-ignore
const TYPE_CODES: [PlaceCategory, string[]][] = [
  ['monastery', ['112', '1121']],
  ['castle', ['521', '5211', '5212', '523']],
  ['museum', ['223', '811', '812', '813', '814', '815', '8151', '816', '817']],
  ['archive', ['221', '841', '842', '843', '844', '845', '8451']],
  ['archaeology', ['6', '6001', '6002', '6003', '6004', '6005', '6006', '6007', '6008', '6009']],
];

/**
 * Returns the category of a KGS object, or null for churches, houses and the like. Among several,
 * the first in `TYPE_CODES` applies: a castle that houses a museum or was excavated is a castle.
 */
export function getKgsCategory(typeCodes: string[]): PlaceCategory | null {
  const entry = TYPE_CODES.find(([, codes]) => typeCodes.some((code) => codes.includes(code)));
  return entry?.[0] ?? null;
}
