/** Fills three lines on a tablet, and limits the text that is laid out and announced. */
const EXCERPT_PATTERN = /^[\s\S]{0,320}/u;

export function getExcerpt(text: string): string {
  return EXCERPT_PATTERN.exec(text.trim())?.[0].replace(/\s+/g, ' ') ?? '';
}
