import type { WorkDetail } from '../../../../domain/catalogue/work';
import { WORK_SOURCES } from '../../../../domain/catalogue/workSource';
import { formatInstitutionName } from '../../../../i18n/paintingLabels';
import type { GuideScript } from '../guideScript';
import { describeAttribution, describePrincipalArtist } from './artistSentences';
import { quoteCatalogueText, quoteTitle } from './catalogueSentences';
import { describeDimensions, describeMaterials, describeTechnique } from './materialSentences';
import { SINGLE_GUIDE } from './playlistSentences';
import {
  introduceQuotation,
  joinScriptParts,
  markModelWritten,
  type ScriptContext,
  type ScriptPart,
} from './scriptContext';

function introduceWork(work: WorkDetail, context: ScriptContext): ScriptPart[] {
  const { language, t } = context;
  const title = quoteTitle(work, language);
  if (title.length > 0) {
    const leadIn = t(`audioGuide.script.leadIn.title.${work.kind}`);
    return [...introduceQuotation(leadIn, title, language), describeAttribution(work, context)];
  }
  const hasAttribution = work.artists.length > 0 || work.date !== null;
  return hasAttribution
    ? [t(`audioGuide.script.untitled.${work.kind}`), describeAttribution(work, context)]
    : [t(`audioGuide.script.unidentified.${work.kind}`)];
}

/** The catalogue build derives the canton and the settlement, so neither is stated as a fact. */
function describeRegion({ canton, settlement, title }: WorkDetail, { t }: ScriptContext): string[] {
  if (!canton) return [];
  const key = settlement && !title ? 'settlement' : 'canton';
  const values = { canton: t(`audioGuide.script.cantons.${canton}`), settlement: settlement?.name };
  return [t(`audioGuide.script.${key}`, values)];
}

/** What the work shows and why it matters, or else its genre and region. */
function describeSubject(work: WorkDetail, context: ScriptContext): ScriptPart[] {
  const { language, texts, t } = context;
  const { description, significance = [] } = texts.works[work.id] ?? {};
  if (description) return markModelWritten([...description, ...significance], language);
  const genreSentences = (work.genres ?? [])
    .slice(0, 1)
    .map((id) => t('audioGuide.script.genre', { genre: t(`vocabulary.genres.${id}`) }));
  return [...genreSentences, ...describeRegion(work, context)];
}

function quoteDescription(work: WorkDetail, { language, t }: ScriptContext): ScriptPart[] {
  if (work.hasRacistTerms) return [];
  const leadIn = t('audioGuide.script.leadIn.description');
  return introduceQuotation(leadIn, quoteCatalogueText(work.catalogueText), language);
}

/** Says where the work is kept. No source states whether it is on display. */
function describeHolder(
  { institution, institutionId, source }: WorkDetail,
  { t }: ScriptContext,
): string[] {
  const { publisher, locationKey } = WORK_SOURCES[source];
  if (institutionId === publisher.id && publisher.locationKey && locationKey) {
    const phrases = { institution: t(publisher.locationKey), holdingCollection: t(locationKey) };
    return [t('audioGuide.script.location', phrases)];
  }
  if (!institution) return [];
  return [t('audioGuide.script.holder', { institution: formatInstitutionName(institution, t) })];
}

function buildClosing(work: WorkDetail, { language, texts, t }: ScriptContext): ScriptPart[] {
  const lookingPrompt = texts.works[work.id]?.lookingPrompt;
  if (!lookingPrompt) return [];
  return [t('audioGuide.script.closing'), ...markModelWritten([lookingPrompt], language)];
}

export function buildWorkScript(
  work: WorkDetail,
  context: ScriptContext,
  { introduction, itemText, hasNextItem, isArtistIntroduced } = SINGLE_GUIDE,
): GuideScript {
  // A story's paragraph replaces the details, which it would repeat. A user's note precedes them.
  const hasDetails = itemText[0]?.kind !== 'modelWritten';
  const details = [
    ...describeSubject(work, context),
    ...quoteDescription(work, context),
    ...describeMaterials(work, context),
    ...describeTechnique(work, context),
    ...describeDimensions(work, context),
  ];
  return joinScriptParts(context.language, [
    ...introduction,
    ...introduceWork(work, context),
    ...itemText,
    ...(hasDetails ? details : []),
    ...describeHolder(work, context),
    ...(hasDetails && !isArtistIntroduced ? describePrincipalArtist(work, context) : []),
    // The next item would interrupt the listener who follows the looking prompt.
    ...(hasNextItem ? [] : buildClosing(work, context)),
  ]);
}
