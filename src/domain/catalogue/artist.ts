export interface Artist {
  /** `sik-<SIKART id>`, `wd-<Wikidata id>` or `nb-artist-<name slug>`. */
  id: string;
  /** The ids of the other records of this person. Each resolves to this artist. */
  mergedIds: string[];
  /** The name in common use, given name first. */
  name: string;
  /** The person's names in the sources, where they differ from `name`. They are searchable. */
  otherNames: string[];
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
