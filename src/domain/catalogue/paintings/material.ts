// prettier-ignore
export const MEDIUM_IDS = [
  'oil', 'tempera', 'distemper', 'casein', 'watercolour', 'gouache', 'pastel', 'ink', 'pencil',
  'chalk', 'charcoal', 'wax',
] as const;

// prettier-ignore
export const SUPPORT_IDS = [
  'paper', 'parchment', 'gauze', 'plaster', 'canvas', 'burlap', 'cardboard', 'wood', 'copper',
  'ivory',
] as const;

export const MATERIAL_IDS = [...MEDIUM_IDS, ...SUPPORT_IDS] as const;

/** What a work is made with (its medium) or on (its support). */
export type MaterialId = (typeof MATERIAL_IDS)[number];
