export const PRINT_TECHNIQUE_IDS = [
  'aquatint',
  'chalkLithograph',
  'colourEngraving',
  'copperEngraving',
  'etching',
  'lithograph',
  'outlineEtching',
  'steelEngraving',
  'woodcut',
] as const;

export type TechniqueId =
  | (typeof PRINT_TECHNIQUE_IDS)[number]
  | 'blackAndWhitePhotograph'
  | 'brushDrawing'
  | 'chalkDrawing'
  | 'charcoalDrawing'
  | 'gouache'
  | 'inkDrawing'
  | 'penDrawing'
  | 'pencilDrawing'
  | 'redChalkDrawing'
  | 'sepia'
  | 'watercolour';

/** How a sheet is coloured, or a photograph mounted. */
export type TechniqueQualifier =
  | 'coloured'
  | 'uncoloured'
  | 'gouached'
  | 'washed'
  | 'onTintedPaper'
  | 'unmounted'
  | 'mounted'
  | 'mountedOnCard'
  | 'mountedOnPaper';

export interface Technique {
  id: TechniqueId;
  qualifier?: TechniqueQualifier;
}
