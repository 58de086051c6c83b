const WEB_URL_PATTERN = /^https?:\/\/(?:www\.)?([^\s/?#]+)/i;

/** Accepts only the schemes `http` and `https`. */
export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Returns the host without `www.`, or null unless `url` is a web URL. */
export function getWebHost(url: string): string | null {
  return WEB_URL_PATTERN.exec(url)?.[1] ?? null;
}
