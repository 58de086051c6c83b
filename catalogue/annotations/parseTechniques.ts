import type {
  Technique,
  TechniqueId,
  TechniqueQualifier,
} from '../../src/domain/catalogue/annotations/technique';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { listMatchingKeys } from '../patterns/listMatchingKeys';

const TECHNIQUE_PATTERNS: Record<TechniqueId, RegExp> = {
  outlineEtching: /umrissradierung/,
  etching: /\bradierung/,
  aquatint: /aquatinta/,
  colourEngraving: /farbkupferstich/,
  copperEngraving: /\bkupferstich/,
  steelEngraving: /stahlstich/,
  chalkLithograph: /kreidelithogra/,
  lithograph: /\blithogra/,
  woodcut: /holzschnitt/,
  pencilDrawing: /bleistift/,
  penDrawing: /federzeichnung/,
  brushDrawing: /pinselzeichnung/,
  inkDrawing: /tuschezeichnung/,
  charcoalDrawing: /\bkohle/,
  redChalkDrawing: /\brotel|rote kreide/,
  chalkDrawing: /(?<!rote )\bkreide\b/,
  sepia: /sepia/,
  watercolour: /aquarell/,
  gouache: /gouachemalerei/,
  blackAndWhitePhotograph: /schwarz weiss/,
};

/** The first match applies. */
const QUALIFIER_PATTERNS: Record<TechniqueQualifier, RegExp> = {
  uncoloured: /unkoloriert/,
  coloured: /koloriert/,
  gouached: /gouachiert/,
  washed: /laviert/,
  unmounted: /nicht aufgezogen/,
  mountedOnCard: /aufgezogen auf karton/,
  mountedOnPaper: /aufgezogen auf papier/,
  mounted: /aufgezogen/,
  onTintedPaper: /auf (blau|grau).* papier/,
};

/** Parses a list such as `Umrissradierung, koloriert; Aquarell`. Undefined if an item is unknown. */
export function parseTechniques(text: string): Technique[] | undefined {
  const items = text.split(';').map(normalizeText).map(parseItem);
  return items.every((techniques) => techniques.length > 0) ? items.flat() : undefined;
}

function parseItem(item: string): Technique[] {
  const [qualifier] = listMatchingKeys(QUALIFIER_PATTERNS, item);
  return listMatchingKeys(TECHNIQUE_PATTERNS, item).map((id, index, ids) =>
    index === ids.length - 1 ? { id, qualifier } : { id },
  );
}
