import { compile } from 'html-to-text';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    // Templates hide machine-readable copies of a value, such as `date QS:P571,+1811-00-00…`.
    { selector: '[style*="display: none"]', format: 'skip' },
    { selector: '[style*="display:none"]', format: 'skip' },
    // The label of a language block, such as `Deutsch:`.
    { selector: '.language', format: 'skip' },
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { ignoreHref: true } },
    ...['ul', 'ol', 'li', 'dd', 'tr'].map((selector) => ({ selector, format: 'block' })),
  ],
});

/** Returns the visible text of an `extmetadata` value, with one line per block. */
export function extractText(html: string): string {
  return convertHtml(html)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
