// prettier-ignore
export const CANTON_CODES = [
  'AG', 'AI', 'AR', 'BE', 'BL', 'BS', 'FR', 'GE', 'GL', 'GR', 'JU', 'LU', 'NE',
  'NW', 'OW', 'SG', 'SH', 'SO', 'SZ', 'TG', 'TI', 'UR', 'VD', 'VS', 'ZG', 'ZH',
] as const;

export type CantonCode = (typeof CANTON_CODES)[number];

export function isCantonCode(value: string): value is CantonCode {
  return CANTON_CODES.some((cantonCode) => cantonCode === value);
}
