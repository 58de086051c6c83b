/** A provisional inventory number, which the shelf mark repeats. */
const PLACEHOLDER_TITLE_PATTERN = /^Prov\. \d+$/;

export function isPlaceholderTitle(title: string): boolean {
  return title === '' || PLACEHOLDER_TITLE_PATTERN.test(title);
}
