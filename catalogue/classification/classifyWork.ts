import {
  isPlaceFromSource,
  type Place,
  type PlaceCategory,
} from '../../src/domain/catalogue/place';
import type { Work } from '../../src/domain/catalogue/work';
import type { CuratedContent } from '../curated/curatedContent';
import type { Gazetteer } from '../geonames/gazetteer';
import { assignCanton } from './assignCanton';
import { assignThemes, compileThemeRules } from './assignThemes';
import type { ClassifiableRecord } from './classifiableRecord';
import { findMentions } from './findMentions';
import { buildSights, findSight } from './findSight';
import { buildPlaceIndex, findDepictedSettlement, linkPlace } from './linkPlace';
import { buildToponymIndex } from './toponymIndex';

/** An excavation, an archive or an unlisted museum shares its name with a town, but no view shows it. */
const DEPICTABLE_CATEGORIES: PlaceCategory[] = ['townscape', 'castle', 'monastery', 'museum'];

type Classification = Pick<Work, 'canton' | 'themes' | 'placeId' | 'settlement'>;

export function createWorkClassifier(
  gazetteer: Gazetteer,
  places: Place[],
  { themeRules, toponymRules }: Pick<CuratedContent, 'themeRules' | 'toponymRules'>,
): (record: ClassifiableRecord) => Classification {
  const depictablePlaces = places.filter(
    (place) => DEPICTABLE_CATEGORIES.includes(place.category) && !isPlaceFromSource(place, 'osm'),
  );
  const toponymIndex = buildToponymIndex(gazetteer, depictablePlaces, toponymRules);
  const placeIndex = buildPlaceIndex(depictablePlaces, toponymRules);
  const sights = buildSights(places, toponymRules);
  const themePatterns = compileThemeRules(themeRules);

  return (record) => {
    const fieldMentions = findMentions(record.depictedLocation, toponymIndex);
    // A location outside the gazetteer is often abroad, where a hamlet's name is a homonym.
    const isUnknownLocation = record.depictedLocation !== '' && fieldMentions.length === 0;
    const titleMentions = findMentions(record.title, toponymIndex).filter(
      ({ role, hasLowProminence }) =>
        !(isUnknownLocation && role === 'subject' && hasLowProminence),
    );
    const canton = isTakenAbroad(record)
      ? null
      : assignCanton(record.shelfMark, [...titleMentions, ...fieldMentions], toponymRules.series);
    if (canton === null) {
      return { canton, themes: assignThemes(record, themePatterns), placeId: null };
    }

    const place =
      findSight(record.title, canton, titleMentions, sights) ??
      linkPlace(record, canton, titleMentions, placeIndex);
    return {
      canton,
      themes: assignThemes(record, themePatterns, place),
      placeId: place?.id ?? null,
      settlement: place
        ? undefined
        : findDepictedSettlement(record, canton, titleMentions, placeIndex),
    };
  };
}

/** Schwarzenbach's titles begin with the country. */
function isTakenAbroad({ source, title }: ClassifiableRecord): boolean {
  return source === 'schwarzenbach' && !title.startsWith('Schweiz');
}
