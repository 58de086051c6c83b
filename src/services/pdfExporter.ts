/** In points: A4 with margins of 18 mm. */
export const PDF_PAGE = { width: 595, height: 842, margin: 51 };

/** `PDF_PAGE` for a renderer that implements CSS paged media. */
export const PDF_PAGE_CSS = `@page { size: A4; margin: ${PDF_PAGE.margin}pt; }`;

export interface PdfDocument {
  /** Any text. The file name is derived from it. */
  title: string;
  /** A complete document that includes `pageCss`. Its images must be data URIs. */
  html: string;
}

export interface PdfExporter {
  /** Empty where the renderer takes the page's margins as an option. */
  pageCss: string;
  /** Resolves when the share sheet closes. The system does not report whether the file was sent. */
  sharePdf(document: PdfDocument): Promise<void>;
}
