import type { Place } from '../../../../domain/catalogue/place';
import type { GuideScript } from '../guideScript';
import { quoteTitle } from './catalogueSentences';
import { SINGLE_GUIDE } from './playlistSentences';
import { introduceQuotation, joinScriptParts, type ScriptContext } from './scriptContext';

export function buildPlaceScript(
  place: Place,
  { language, t }: ScriptContext,
  { introduction, itemText } = SINGLE_GUIDE,
): GuideScript {
  const name = quoteTitle({ title: place.name, canton: place.canton }, language);
  return joinScriptParts(language, [
    ...introduction,
    ...introduceQuotation(t('audioGuide.script.leadIn.place'), name, language),
    t('audioGuide.script.placeLocation', {
      municipality: place.municipality,
      canton: t(`audioGuide.script.cantons.${place.canton}`),
    }),
    ...itemText,
  ]);
}
