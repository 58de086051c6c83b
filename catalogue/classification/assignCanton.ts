import { type CantonCode, isCantonCode } from '../../src/domain/catalogue/canton';
import type { ToponymRules } from '../curated/toponymRules';
import type { Mention } from './findMentions';
import type { Referent } from './toponymIndex';

/** Captures the canton code in the shelf mark of a view, or the country code for a foreign one. */
const REGION_CODE_PATTERN = /^GS-GRAF-ANSI-(?!CH-)([A-Z]+)-/;

/** A name is ambiguous unless one canton's referent outweighs all others by this factor. */
const DOMINANCE_FACTOR = 4;

/** Multiplies a referent's weight for each other piece of evidence for its canton. */
const CORROBORATION_FACTOR = 100;

/** Gives a hamlet without a recorded population a weight that corroboration can multiply. */
const BASE_WEIGHT = 25;

/** Returns null when the work shows no place, a foreign place or an ambiguous one. */
export function assignCanton(
  shelfMark: string,
  mentions: Mention[],
  { cantons, defaultCantons }: ToponymRules['series'],
): CantonCode | null {
  const regionCode = REGION_CODE_PATTERN.exec(shelfMark)?.[1];
  if (regionCode !== undefined) return isCantonCode(regionCode) ? regionCode : null;

  return (
    findSeriesCanton(cantons, shelfMark) ??
    resolveMentions(mentions, findSeriesCanton(defaultCantons, shelfMark))
  );
}

function findSeriesCanton(
  cantonsBySeries: Record<string, CantonCode>,
  shelfMark: string,
): CantonCode | null {
  const entry = Object.entries(cantonsBySeries).find(([series]) =>
    `${shelfMark}-`.startsWith(`${series}-`),
  );
  return entry?.[1] ?? null;
}

function resolveMentions(mentions: Mention[], defaultCanton: CantonCode | null): CantonCode | null {
  const principal = findPrincipalMention(mentions);
  if (principal === undefined) return defaultCanton;

  const otherCantons = mentions
    .filter(({ key }) => key !== principal.key)
    .filter(({ role, hasLowProminence }) => !hasLowProminence || role === 'surroundings')
    .map(({ referents }) => findDominantCanton(referents, []));
  return findDominantCanton(principal.referents, [defaultCanton, ...new Set(otherCantons)]);
}

function findPrincipalMention(mentions: Mention[]): Mention | undefined {
  const depicted = mentions.filter(({ role }) => role !== 'viewpoint');
  const [first] = depicted;
  // In "Brandis bei Lützelflüh", the village is better evidence than a name that may recur anywhere.
  const neighbour = first?.hasLowProminence
    ? depicted.find(({ role, hasLowProminence }) => role === 'surroundings' && !hasLowProminence)
    : undefined;
  return (
    depicted.find(({ role }) => role === 'canton') ??
    neighbour ??
    first ??
    mentions.find(({ hasLowProminence }) => !hasLowProminence)
  );
}

function findDominantCanton(
  referents: Referent[],
  corroboratingCantons: (CantonCode | null)[],
): CantonCode | null {
  const getWeight = (referent: Referent): number => {
    const evidenceCount = corroboratingCantons.filter(
      (canton) => canton === referent.canton,
    ).length;
    return (BASE_WEIGHT + referent.prominence) * CORROBORATION_FACTOR ** evidenceCount;
  };
  const maxWeight = Math.max(...referents.map(getWeight));
  const leadingCandidates = referents.filter(
    (referent) => getWeight(referent) * DOMINANCE_FACTOR > maxWeight,
  );
  const [canton = null, ...otherCantons] = new Set(
    leadingCandidates.map((referent) => referent.canton),
  );
  return otherCantons.length === 0 ? canton : null;
}
