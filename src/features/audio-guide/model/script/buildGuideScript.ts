import { HOLDING_COLLECTIONS } from '../../../../domain/catalogue/holdingCollection';
import type { WorkDetail } from '../../../../domain/catalogue/work';
import type { GuideScript } from '../guideScript';
import { describeAttribution, describePrincipalArtist } from './artistSentences';
import { quoteCatalogueText, quoteTitle } from './catalogueSentences';
import { describeDimensions, describeTechnique } from './materialSentences';
import {
  formatList,
  introduceQuotation,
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

/** The catalogue build derives the canton and the themes, so neither is stated as a fact. */
function describeSubject({ canton, themes }: WorkDetail, { t }: ScriptContext): string[] {
  const sentences: string[] = [];
  if (canton) {
    sentences.push(
      t('audioGuide.script.canton', { canton: t(`audioGuide.script.cantons.${canton}`) }),
    );
  }
  if (themes.length > 0) {
    const labels = themes.map((theme) =>
      t('audioGuide.script.quoted', { text: t(`vocabulary.themes.${theme}`) }),
    );
    sentences.push(
      t('audioGuide.script.themes', { count: themes.length, themes: formatList(labels, t) }),
    );
  }
  return sentences;
}

function describeLocation(work: WorkDetail, { t }: ScriptContext): string[] {
  const { publisher, locationKey } = HOLDING_COLLECTIONS[work.source];
  if (work.institutionId !== publisher.id || !publisher.locationKey || !locationKey) return [];
  const phrases = { institution: t(publisher.locationKey), holdingCollection: t(locationKey) };
  return [t('audioGuide.script.location', phrases)];
}

/** The looking prompt is last, so that no further speech interrupts the listener who follows it. */
function buildClosing(work: WorkDetail, { language, texts, t }: ScriptContext): ScriptPart[] {
  const lookingPrompt = texts.works[work.id]?.lookingPrompt;
  const closing = t('audioGuide.script.closing');
  return lookingPrompt
    ? [closing, ...markModelWritten([lookingPrompt], language)]
    : [closing, t('audioGuide.script.invitation')];
}

export function buildGuideScript(work: WorkDetail, context: ScriptContext): GuideScript {
  const { language } = context;
  const parts = [
    ...introduceWork(work, context),
    ...describeImage(work, context),
    ...describeTechnique(work, context),
    ...describePrincipalArtist(work, context),
    ...quoteDescription(work, context),
    ...describeSubject(work, context),
    ...describeDimensions(work, context),
    ...describeLocation(work, context),
    ...buildClosing(work, context),
  ];
  return {
    language,
    sentences: parts.map((part) =>
      typeof part === 'string' ? { text: part, language, kind: 'template' } : part,
    ),
  };
}
