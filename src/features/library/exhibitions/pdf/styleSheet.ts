import { palettes } from '../../../../ui/tokens';

const { separator, textPrimary, textSecondary } = palettes.light;

/**
 * Uses system fonts, because neither renderer waits for an embedded one, and no page-sized box,
 * which would add a blank page.
 */
export const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0; }
body {
  color: ${textPrimary};
  font: 10pt/1.4 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
header { border-top: 2pt solid; padding: 4mm 0 10mm; }
h1 { font-size: 26pt; letter-spacing: -0.02em; line-height: 1.15; margin-bottom: 2mm; }
h2 { font-size: 12pt; line-height: 1.25; margin-bottom: 1mm; }
section { border-top: 0.75pt solid; padding: 4mm 0 8mm; page-break-inside: avoid; }
.columns { align-items: flex-start; display: flex; }
.picture { flex: none; margin-right: 4%; width: 50%; }
img.picture { max-height: 110mm; object-fit: contain; object-position: left top; }
p.picture { border: 0.75pt solid ${separator}; color: ${textSecondary}; height: 50mm; padding: 4mm; }
.texts { flex: 1; min-width: 0; }
.prose { font-family: Georgia, "Noto Serif", serif; margin-top: 3mm; white-space: pre-line; }
header .prose { font-size: 12pt; line-height: 1.5; margin-top: 6mm; }
.caption { color: ${textSecondary}; font-size: 7.5pt; margin-top: 2mm; }
`;
