import { PDF_PAGE_CSS, type PdfExporter } from '../src/services/pdfExporter';

/** Opens the browser's print dialog, which can save the document as a PDF. */
export function createPreviewPdfExporter(): PdfExporter {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  return {
    pageCss: PDF_PAGE_CSS,
    async sharePdf({ html }) {
      frame.srcdoc = html;
      document.body.append(frame);
    },
  };
}
