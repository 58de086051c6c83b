import { PDF_PAGE_CSS, type PdfDocument, type PdfExporter } from '../../src/services/pdfExporter';

export function createFakePdfExporter() {
  return {
    pageCss: PDF_PAGE_CSS,
    sharePdf: jest.fn<Promise<void>, [PdfDocument]>(async () => undefined),
  } satisfies PdfExporter;
}
