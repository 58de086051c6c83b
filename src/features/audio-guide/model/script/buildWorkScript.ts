import type { WorkDetail } from '../../../../domain/catalogue/work';
import { WORK_SOURCES } from '../../../../domain/catalogue/workSource';
import type { GuideScript } from '../guideScript';
import { describeAttribution, describePrincipalArtist } from './artistSentences';
import { quoteCatalogueText, quoteTitle } from './catalogueSentences';
import { describeDimensions, describeTechnique } from './materialSentences';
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

function describeImage(work: WorkDetail, { language, texts }: ScriptContext): ScriptPart[] {
  return markModelWritten(texts.works[work.id]?.description ?? [], language);
}

function quoteDescription(work: WorkDetail, { language, t }: ScriptContext): ScriptPart[] {
  const leadIn = t('audioGuide.script.leadIn.description');
  return introduceQuotation(leadIn, quoteCatalogueText(work.catalogueText), language);
}

/** The catalogue build derives the canton, so it is not stated as a fact. */
function describeCanton({ canton }: WorkDetail, { t }: ScriptContext): string[] {
  if (!canton) return [];
  return [t('audioGuide.script.canton', { canton: t(`audioGuide.script.cantons.${canton}`) })];
}

function describeLocation(work: WorkDetail, { t }: ScriptContext): string[] {
  const { publisher, locationKey } = WORK_SOURCES[work.source];
  if (work.institutionId !== publisher.id || !publisher.locationKey || !locationKey) return [];
  const phrases = { institution: t(publisher.locationKey), holdingCollection: t(locationKey) };
  return [t('audioGuide.script.location', phrases)];
}

function buildClosing(work: WorkDetail, { language, texts, t }: ScriptContext): ScriptPart[] {
  const lookingPrompt = texts.works[work.id]?.lookingPrompt;
  if (!lookingPrompt) return [];
  return [t('audioGuide.script.closing'), ...markModelWritten([lookingPrompt], language)];
}

export function buildWorkScript(
  work: WorkDetail,
  context: ScriptContext,
  { introduction, itemText, hasNextItem } = SINGLE_GUIDE,
): GuideScript {
  // A story's paragraph replaces the details, which it would repeat. A user's note precedes them.
  const hasDetails = itemText[0]?.kind !== 'modelWritten';
  const details = [
    ...describeImage(work, context),
    ...quoteDescription(work, context),
    ...describeCanton(work, context),
    ...describeTechnique(work, context),
    ...describeDimensions(work, context),
  ];
  return joinScriptParts(context.language, [
    ...introduction,
    ...introduceWork(work, context),
    ...itemText,
    ...(hasDetails ? details : []),
    ...describeLocation(work, context),
    ...(hasDetails ? describePrincipalArtist(work, context) : []),
    // The next item would interrupt the listener who follows the looking prompt.
    ...(hasNextItem ? [] : buildClosing(work, context)),
  ]);
}
