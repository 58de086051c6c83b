import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { PDF_PAGE, PDF_PAGE_CSS, type PdfExporter } from '../services/pdfExporter';

/** On iOS, the promise never settles when the system terminates the web renderer. */
const RENDER_TIMEOUT_MS = 60_000;
/** In code points. Keeps a file name below 255 bytes of UTF-8. */
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps only letters and digits, so that `title` cannot form a path or a URI escape. */
function buildFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['PDF'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.pdf`;
}

async function renderPdf(html: string): Promise<File> {
  const { width, height, margin } = PDF_PAGE;
  // Android ignores `margins`.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android scales the document's text by the phone's text size setting.
  const options = { html, width, height, margins, textZoom: 100 };
  const { uri } = await pTimeout(printToFileAsync(options), { milliseconds: RENDER_TIMEOUT_MS });
  return new File(uri);
}

export function createNativePdfExporter(): PdfExporter {
  return {
    // On iOS, the margins of the style sheet would add to those of the option.
    pageCss: Platform.OS === 'ios' ? '' : PDF_PAGE_CSS,

    async sharePdf({ title, html }) {
      // An Android app can read the file after the sheet closes, so the next export deletes it.
      const directory = new Directory(Paths.cache, 'shared-pdf');
      if (directory.exists) directory.delete();
      directory.create();
      const sharedFile = new File(directory, buildFileName(title));
      const renderedFile = await renderPdf(html);
      await renderedFile.move(sharedFile);
      await shareAsync(sharedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
