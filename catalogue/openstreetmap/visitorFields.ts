import type { PlacePhotograph, WikipediaSummary } from '../../src/domain/catalogue/place';

/** An ordinal or an abbreviation, after which the extract mistook the full stop for a sentence's end. */
const ABBREVIATION_END_PATTERN =
  /(?<!(?:strasse|gasse|weg|platz) )(?<![\p{L}\d])(\d{1,2}|\p{Ll}|\d+ff|St|bzw|ca|engl|franz|frz|ital|Dr|Nr)\.$/u;

/** Commons wraps some author names in a sentence. */
const AUTHOR_NAME_PATTERNS = [
  /^No machine-readable author provided\. (.+) assumed/,
  /^This file was provided to Wikimedia Commons by (.+) as /,
  /^(.+) This file was uploaded/,
];

/** The extract cuts the author field at this length, and a cut field may lack the name. */
const TRUNCATED_AUTHOR_LENGTH = 80;

export interface ExtractImage {
  page: string;
  w: number;
  h: number;
  by?: string;
  lic: string;
}

/** Returns the first URL of a `website` tag, or null unless its scheme is `http` or `https`. */
export function parseWebsite(value = ''): string | null {
  const [address = ''] = value.trim().split(/;|,?\s/);
  const url = address.startsWith('www.') ? `https://${address}` : address;
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? new URL(url).href : null;
}

/** Returns null for a photograph that cannot be credited. */
export function parsePhotograph(image: ExtractImage | undefined): PlacePhotograph | null {
  if (!image?.by) return null;
  const { page, by, lic, w, h } = image;
  const [wrappedName] = AUTHOR_NAME_PATTERNS.flatMap((pattern) => pattern.exec(by)?.[1] ?? []);
  if (wrappedName === undefined && by.length >= TRUNCATED_AUTHOR_LENGTH) return null;
  return {
    commonsFileName: readPageTitle(page).replace(/^File:/, ''),
    aspectRatio: Math.round((w / h) * 1000) / 1000,
    author: wrappedName ?? by,
    licence: lic,
    pageUrl: page,
  };
}

function readPageTitle(pageUrl: string): string {
  return decodeURIComponent(pageUrl.replace(/^.*?\/wiki\/|#.*/g, '')).replaceAll('_', ' ');
}

/** Drops an unfinished last sentence. When it is the only one, an ellipsis marks the cut. */
function repairTruncatedText(text: string): string {
  if (!ABBREVIATION_END_PATTERN.test(text)) return text;
  const completeText = [...text.matchAll(/\.(?= \p{Lu})/gu)]
    .map(({ index }) => text.slice(0, index + 1))
    .findLast((prefix) => !ABBREVIATION_END_PATTERN.test(prefix));
  return completeText ?? `${text.replace(/( (\p{Ll}+|\S+\.))+$/u, '').replace(/[,;]$/, '')} …`;
}

export function parseSummary(
  text: string | undefined,
  articleUrl: string | undefined,
): WikipediaSummary | null {
  if (!text || !articleUrl) return null;
  return { text: repairTruncatedText(text), articleTitle: readPageTitle(articleUrl), articleUrl };
}
