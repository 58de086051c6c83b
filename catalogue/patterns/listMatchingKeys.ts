/** Returns the keys whose pattern matches `text`, in the order of `patterns`. */
export function listMatchingKeys<Key extends string>(
  patterns: Record<Key, RegExp>,
  text: string,
): Key[] {
  return (Object.keys(patterns) as Key[]).filter((key) => patterns[key].test(text));
}
