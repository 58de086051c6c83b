export const ARTIST_ROLES = [
  'painter',
  'engraver',
  'lithographer',
  'colourist',
  'photographer',
  'printer',
  'publisher',
] as const;

/** `painter` includes the maker of a drawing, as the National Library does not distinguish them. */
export type ArtistRole = (typeof ARTIST_ROLES)[number];

export interface Credit {
  role: ArtistRole;
  /** As the record spells it, given name first. */
  name: string;
}
