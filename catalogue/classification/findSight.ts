import type { CantonCode } from '../../src/domain/catalogue/canton';
import { listPlaceIds, type Place } from '../../src/domain/catalogue/place';
import type { ToponymRules } from '../curated/toponymRules';
import { compileTerms } from '../patterns/compileTerms';
import { getTitleSubject, containsOtherCastle } from './buildingWords';
import type { Mention } from './findMentions';
import { getToponymKey, getToponymKeyVariants } from './toponymKey';

/** A place that titles call by another name: "Locarno, Castello" is the Castello Visconteo. */
interface Sight {
  place: Place;
  settlement: string | undefined;
  pattern: RegExp;
}

/** Skips the rules whose `placeId` is not in `places`, as when an inventory is missing. */
export function buildSights(places: Place[], rules: ToponymRules): Sight[] {
  return rules.sights.flatMap(({ placeId, settlement, terms }) => {
    const place = places.find((candidate) => listPlaceIds(candidate).includes(placeId));
    return place ? [{ place, settlement, pattern: compileTerms([terms]) }] : [];
  });
}

export function findSight(
  title: string,
  canton: CantonCode,
  titleMentions: Mention[],
  sights: Sight[],
): Place | undefined {
  const subject = getTitleSubject(title);
  return sights.find(
    ({ place, settlement, pattern }) =>
      place.canton === canton &&
      pattern.test(subject) &&
      !containsOtherCastle(title, place) &&
      (settlement === undefined || containsSettlement(titleMentions, settlement)),
  )?.place;
}

function containsSettlement(mentions: Mention[], settlement: string): boolean {
  return mentions
    .filter(({ role }) => role === 'subject')
    .flatMap(({ referents }) => referents)
    .some(({ name }) => getToponymKeyVariants(name).includes(getToponymKey(settlement)));
}
