// prettier-ignore
export const GENRE_IDS = [
  'portrait', 'selfPortrait', 'miniature', 'figure', 'nude', 'genreScene', 'interior', 'landscape',
  'cityscape', 'marine', 'stillLife', 'animal', 'religious', 'mythological', 'allegory', 'history',
  'military', 'abstract',
] as const;

export type GenreId = (typeof GENRE_IDS)[number];
