import { quoteCatalogueText, quoteTitle } from '../../../domain/guide/catalogueSentences';
import type { GuideScript } from '../../../domain/guide/guideScript';
import type { WorkDetail } from '../../../domain/work';
import { describeAttribution, describePrincipalArtist } from './artistSentences';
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
  const hasAttribution = work.artists.length > 0 || work.yearFrom !== null || work.yearTo !== null;
  return hasAttribution
    ? [t(`audioGuide.script.untitled.${work.kind}`), describeAttribution(work, context)]
    : [t(`audioGuide.script.unidentified.${work.kind}`)];
}

/** Without any description, it invites the listener to look. */
function describePicture(work: WorkDetail, { language, texts, t }: ScriptContext): ScriptPart[] {
  const description = texts.works[work.id]?.description;
  if (description) return markModelWritten(description, language);
  return work.catalogueText ? [] : [t('audioGuide.script.invitation')];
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

export function buildGuideScript(work: WorkDetail, context: ScriptContext): GuideScript {
  const { language, t } = context;
  const parts = [
    ...introduceWork(work, context),
    ...describePicture(work, context),
    ...describeTechnique(work, context),
    ...describePrincipalArtist(work, context),
    ...quoteDescription(work, context),
    ...describeSubject(work, context),
    ...describeDimensions(work, context),
    t('audioGuide.script.location', {
      collection: t(`audioGuide.script.collections.${work.source}`),
    }),
  ];
  return {
    language,
    sentences: parts.map((part) =>
      typeof part === 'string' ? { text: part, language, kind: 'template' } : part,
    ),
  };
}
