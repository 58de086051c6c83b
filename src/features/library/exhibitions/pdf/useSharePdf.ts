import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExhibitionContent } from '../../../../domain/library/records';
import { getWorkNote } from '../../../../domain/library/workNotes';
import { useWriteGuard } from '../../../../hooks/useWriteGuard';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useDatabases } from '../../../../queries/databases';
import { useLoadImageDataUri } from '../../../../queries/images/useLoadImageDataUri';
import { useServices } from '../../../../services/services';
import { getWork } from '../../../../storage/catalogue/workRepository';
import { buildExhibitionHtml, formatEntryTitle, type PdfEntry } from './buildExhibitionHtml';

/** The number of works without an image that the confirmation names. */
const MAX_LISTED_TITLES = 5;

interface PdfSharing {
  /** Does nothing while an export is pending. */
  sharePdf: () => void;
  isPending: boolean;
  /** The index of the work whose image was requested last. */
  workIndex: number;
}

/** Loads the images, confirms any omissions and shares the PDF. Unmounting aborts the loading. */
export function useSharePdf(exhibition: ExhibitionContent): PdfSharing {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs, pdfExporter } = useServices();
  const { getCatalogue } = useDatabases();
  const loadImageDataUri = useLoadImageDataUri();
  const guardWrite = useWriteGuard();
  const [workIndex, setWorkIndex] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Sequential, so that only one decoded image is in memory. */
  async function loadEntries(signal: AbortSignal): Promise<PdfEntry[]> {
    const entries: PdfEntry[] = [];
    for (const [index, workId] of exhibition.workIds.entries()) {
      if (signal.aborted) break;
      setWorkIndex(index);
      const work = await getWork(await getCatalogue(), workId);
      const imageUri = work && (await loadImageDataUri(work, signal));
      entries.push({ work, imageUri, note: getWorkNote(exhibition, workId) });
    }
    return entries;
  }

  async function confirmMissingImages(entries: PdfEntry[]): Promise<boolean> {
    const titles = entries
      .filter((entry) => !entry.imageUri)
      .map((entry) => formatEntryTitle(entry, t));
    if (titles.length === 0) return true;
    const lines = titles.slice(0, MAX_LISTED_TITLES).map((title) => `• ${title}`);
    if (titles.length > MAX_LISTED_TITLES) lines.push('…');
    return dialogs.requestConfirmation({
      title: t('exhibitions.pdf.missingTitle', { count: titles.length }),
      message: [t('exhibitions.pdf.missingMessage'), ...lines].join('\n'),
      confirmLabel: t('exhibitions.pdf.shareAnyway'),
      cancelLabel: t('common.cancel'),
      isDestructive: false,
    });
  }

  const { mutateAsync: exportPdf, isPending } = useMutation({
    async mutationFn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const entries = await loadEntries(signal);
      if (signal.aborted || !(await confirmMissingImages(entries))) return;
      const { title, intro } = exhibition;
      const { pageCss } = pdfExporter;
      const html = buildExhibitionHtml({ title, intro, entries, language, pageCss }, t);
      await pdfExporter.sharePdf({ title, html });
    },
    onError: () =>
      dialogs.showAlert({
        title: t('exhibitions.pdf.failedTitle'),
        message: t('exhibitions.pdf.failedMessage'),
        confirmLabel: t('common.close'),
      }),
    meta: { suppressesErrorAlert: true },
  });

  return { sharePdf: () => void guardWrite(exportPdf), isPending, workIndex };
}
