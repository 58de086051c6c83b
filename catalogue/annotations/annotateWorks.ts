import type { Artist } from '../../src/domain/catalogue/artist';
import type { Work } from '../../src/domain/catalogue/work';
import { getYearBounds, type WorkDate } from '../../src/domain/catalogue/workDate';
import { assignCountry } from './assignCountry';
import { groupPrints } from './groupPrints';
import { parseTechniques } from './parseTechniques';
import { containsRacistTerms } from './racistTerms';

const PUBLIC_DOMAIN_PATTERN = /^(public domain( mark)?|(.* (ist|sind) )?gemeinfrei)\.?$/i;

/** Adds the `WorkAnnotations` that derive from a work's texts, its artists and the other works. */
export function annotateWorks(works: Work[], artists: Artist[]): Work[] {
  const artistsById = new Map(artists.map((artist) => [artist.id, artist]));
  const groupFieldsById = groupPrints(works);
  return works.map((work) => {
    const workArtists = work.artistIds.flatMap((artistId) => artistsById.get(artistId) ?? []);
    const date = workArtists.some((artist) => isLifeSpan(work.date, artist)) ? null : work.date;
    return {
      ...work,
      ...groupFieldsById.get(work.id),
      date,
      techniques: parseTechniques(work.technique),
      isPublicDomain: PUBLIC_DOMAIN_PATTERN.test(work.rights) || undefined,
      hasRacistTerms: containsRacistTerms(work.catalogueText) || undefined,
      posthumousArtistId: workArtists.find((artist) => isAfterDeath(date, artist))?.id,
      country: assignCountry(work),
    };
  });
}

/** The National Library gives an undated work the life span of its artist. */
function isLifeSpan(date: WorkDate | null, { birthYear, deathYear }: Artist): boolean {
  return date?.year === birthYear && date.end?.year === deathYear;
}

function isAfterDeath(date: WorkDate | null, { deathYear }: Artist): boolean {
  const { yearFrom } = getYearBounds(date);
  return yearFrom !== null && deathYear !== null && yearFrom > deathYear;
}
