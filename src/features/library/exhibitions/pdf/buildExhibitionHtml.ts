import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { getRightsStatement } from '../../../../components/work/rightsStatement';
import type { WorkDetail } from '../../../../domain/catalogue/work';
import type { Language } from '../../../../domain/language';
import { formatCitation } from '../../../../i18n/citation';
import { formatFullByline, formatWorkTitle } from '../../../../i18n/workLabels';
import { STYLE_SHEET } from './styleSheet';

export interface PdfEntry {
  /** Null when the catalogue no longer has the work. */
  work: WorkDetail | null;
  /** A data URI, or null when the image could not be loaded. */
  imageUri: string | null;
  note: string;
}

interface ExhibitionDocument {
  title: string;
  intro: string;
  entries: PdfEntry[];
  language: Language;
  pageCss: string;
}

export function formatEntryTitle({ work }: PdfEntry, t: TFunction): string {
  return work ? formatWorkTitle(work, t) : t('common.noLongerAvailable');
}

/** Escapes `text`, and returns no element when it is empty. */
function buildParagraph(className: string, text: string): string {
  return text === '' ? '' : `<p class="${className}">${escapeHtml(text)}</p>`;
}

function formatRights(work: WorkDetail, t: TFunction): string {
  const statement = getRightsStatement(work, t);
  const parts = [statement?.text ?? t('common.notRecorded'), work.creditLine, statement?.url];
  return t('exhibitions.pdf.rights', { rights: parts.filter(Boolean).join(' · ') });
}

function buildSection(entry: PdfEntry, index: number, language: Language, t: TFunction): string {
  const { work, imageUri, note } = entry;
  const title = escapeHtml(formatEntryTitle(entry, t));
  const picture = imageUri
    ? `<img class="picture" alt="${title}" src="${imageUri}">`
    : buildParagraph('picture', t('exhibitions.pdf.noPicture'));
  return `<section><div class="columns">
  ${picture}
  <div class="texts">
    <h2>${index + 1}. ${title}</h2>
    ${buildParagraph('byline', work?.labels?.[language] ?? '')}
    ${work ? buildParagraph('byline', formatFullByline(work, t)) : ''}
    ${buildParagraph('prose', note)}
    ${work ? buildParagraph('caption', formatCitation(work, t)) : ''}
    ${work ? buildParagraph('caption', formatRights(work, t)) : ''}
  </div>
</div></section>`;
}

/** Returns a self-contained document. Its security policy blocks scripts and all requests. */
export function buildExhibitionHtml(
  { title, intro, entries, language, pageCss }: ExhibitionDocument,
  t: TFunction,
): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${escapeHtml(title)}</title>
  <style>${pageCss}${STYLE_SHEET}</style>
</head>
<body>
<header>
  <h1>${escapeHtml(title)}</h1>
  ${buildParagraph('byline', t('common.workCount', { count: entries.length }))}
  ${buildParagraph('prose', intro)}
</header>
${entries.map((entry, index) => buildSection(entry, index, language, t)).join('\n')}
</body>
</html>`;
}
