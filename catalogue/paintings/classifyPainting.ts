import type { ThemeId } from '../../src/domain/catalogue/theme';
import type { Work } from '../../src/domain/catalogue/work';
import type { ClassifiableRecord } from '../classification/classifiableRecord';
import type { CuratedContent } from '../curated/curatedContent';
import { createPaintedPlaceFinder } from './paintedPlaces';
import type { PaintingRecord } from './paintingRecord';
import { createPaintingThemeFinder } from './paintingThemes';

/** In a work with one of these themes, a place name is a person's origin or the work's provenance. */
const PLACELESS_THEME_IDS: ThemeId[] = [
  'portraits',
  'stillLife',
  'religion',
  'mythology',
  'costume',
];

type Classification = Pick<Work, 'canton' | 'placeId' | 'themes'>;

export type PaintingClassifier = (
  record: Pick<PaintingRecord, 'id' | 'source' | 'title' | 'labels' | 'genres' | 'depictedLabels'>,
) => Classification;

/** Derives what a painting depicts. Its holder is not an input, so it cannot affect the result. */
export function createPaintingClassifier(
  classifyWork: (record: ClassifiableRecord) => Classification,
  content: Pick<CuratedContent, 'themeRules' | 'paintingRules'>,
): PaintingClassifier {
  const findThemes = createPaintingThemeFinder(content);
  const findPaintedPlace = createPaintedPlaceFinder(content.paintingRules.places);

  return ({ id, source, title: recordedTitle, labels = {}, genres = [], depictedLabels }) => {
    const titles = [recordedTitle, ...Object.values(labels)];
    const themes = findThemes([...titles, ...depictedLabels], genres);
    const canShowPlace = !themes.some((theme) => PLACELESS_THEME_IDS.includes(theme));

    for (const title of canShowPlace ? titles : []) {
      const paintedPlace = findPaintedPlace(title, themes.includes('lakes'));
      if (!paintedPlace) continue;

      const { canton, isSubject } = paintedPlace;
      const view = classifyWork({
        id,
        source,
        title,
        catalogueText: '',
        shelfMark: '',
        depictedLocation: '',
      });
      return { themes, canton, placeId: isSubject && view.canton === canton ? view.placeId : null };
    }
    return { themes, canton: null, placeId: null };
  };
}
