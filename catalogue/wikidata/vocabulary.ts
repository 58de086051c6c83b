import { GENRE_IDS, type GenreId } from '../../src/domain/catalogue/paintings/genre';
import { MATERIAL_IDS, type MaterialId } from '../../src/domain/catalogue/paintings/material';

/** Matches Wikidata's English labels. "board" and "lime" have two meanings, so they match nothing. */
const MATERIAL_PATTERNS: Record<MaterialId, RegExp> = {
  oil: /^oil( paint)?$/,
  tempera: /tempera$/,
  distemper: /^distemper/,
  casein: /^casein/,
  watercolour: /^watercolou?r( paint)?$/,
  gouache: /^gouache/,
  pastel: /pastel$/,
  ink: /\bink$/,
  pencil: /^(pencil|graphite)$/,
  chalk: /^((black|red|white) chalk|chalk( stick)?|sanguine)$/,
  charcoal: /^charcoal/,
  wax: /^wax$/,
  paper: /\bpaper$/,
  parchment: /^(parchment|vellum)$/,
  gauze: /^gauze$/,
  plaster: /^plaster$/,
  canvas: /^(canvas|linen)$/,
  burlap: /^(burlap|hessian|jute)$/,
  cardboard: /^(card|paper)board$/,
  wood: /\b(wood|panel|oak|spruce)$/,
  copper: /^copper/,
  ivory: /^ivory$/,
};

const GENRE_PATTERNS: Record<GenreId, RegExp> = {
  portrait: /(?<!self-)portr?ait/,
  selfPortrait: /self-portrait/,
  miniature: /miniature/,
  figure: /^figure/,
  nude: /\bnude/,
  genreScene: /^genre/,
  interior: /interior/,
  landscape: /^landscape/,
  cityscape: /^(cityscape|veduta)/,
  marine: /^marine/,
  stillLife: /still life|^floral/,
  animal: /^animal/,
  religious: /^(religious|christian)/,
  mythological: /^mytholog/,
  allegory: /^allegor/,
  history: /^history/,
  military: /^(military|battle)/,
  abstract: /^abstract/,
};

/** Omits a label that is outside the vocabulary. */
export function parseMaterials(labels: string[]): MaterialId[] {
  return MATERIAL_IDS.filter((id) => matchesAnyLabel(MATERIAL_PATTERNS[id], labels));
}

/** Omits a label that is outside the vocabulary. */
export function parseGenres(labels: string[]): GenreId[] {
  return GENRE_IDS.filter((id) => matchesAnyLabel(GENRE_PATTERNS[id], labels));
}

function matchesAnyLabel(pattern: RegExp, labels: string[]): boolean {
  return labels.some((label) => pattern.test(label.toLowerCase()));
}
