import { findPlaceText } from '../../../../domain/catalogue/guideTexts';
import { hasSourceRecord, PLACE_SOURCE_IDS, type Place } from '../../../../domain/catalogue/place';
import { getRegionLanguage } from '../../../../domain/map/regionLanguage';
import type { GuideScript } from '../guideScript';
import { quoteName } from './catalogueSentences';
import { SINGLE_GUIDE } from './playlistSentences';
import {
  introduceQuotation,
  joinScriptParts,
  markModelWritten,
  type ScriptContext,
} from './scriptContext';

function describeLocation({ canton, municipality }: Place, { t }: ScriptContext): string {
  return t(`audioGuide.script.placeLocation.${municipality ? 'municipality' : 'canton'}`, {
    municipality: municipality.replace(/ \([A-Z]{2}\)$/, ''),
    canton: t(`audioGuide.script.cantons.${canton}`),
  });
}

function describeInventories(place: Place, { t }: ScriptContext): string[] {
  return PLACE_SOURCE_IDS.filter((sourceId) => hasSourceRecord(place, sourceId)).map((sourceId) =>
    t(`audioGuide.script.inventories.${sourceId}`),
  );
}

export function buildPlaceScript(
  place: Place,
  context: ScriptContext,
  { introduction, itemText } = SINGLE_GUIDE,
): GuideScript {
  const { language, texts, t } = context;
  const name = quoteName(place.name, getRegionLanguage(place.canton, place.lon));
  const placeText = findPlaceText(texts, place);
  const description = [...itemText, ...markModelWritten(placeText?.sentences ?? [], language)];
  return joinScriptParts(language, [
    ...introduction,
    ...introduceQuotation(t(`audioGuide.script.leadIn.place.${place.category}`), name, language),
    describeLocation(place, context),
    ...(description.length > 0 ? description : describeInventories(place, context)),
  ]);
}
