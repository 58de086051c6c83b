export interface Artist {
  /** `sik-<SIKART id>`, or `nb-artist-<name slug>` for a person who is not in SIKART. */
  id: string;
  /** Given name first. */
  name: string;
  birthYear: number | null;
  /** Null means "not recorded". It does not imply that the person is alive. */
  deathYear: number | null;
  /** Places of birth and death, without duplicates. */
  places: string[];
  /** SIKART's summary in its original language, or an empty string. */
  bio: string;
  sikartId: number | null;
}

export type ArtistReference = Pick<Artist, 'id' | 'name' | 'birthYear' | 'deathYear'>;

export interface ArtistSummary extends ArtistReference {
  workCount: number;
}
