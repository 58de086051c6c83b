import type { UseQueryResult } from '@tanstack/react-query';

import type { Artist, ArtistSummary } from '../domain/catalogue/artist';
import { getArtist } from '../storage/catalogue/artistRepository';
import { searchArtists } from '../storage/catalogue/search/searchArtists';
import { useCatalogueQuery, usePagedCatalogueQuery, type PagedQueryResult } from './catalogueQuery';
import { useDatabases } from './databases';

export function useArtistQuery(artistId: string): UseQueryResult<Artist | null> {
  return useCatalogueQuery(['artist', artistId], (catalogue) => getArtist(catalogue, artistId));
}

export function useArtistSearchQuery(text: string): PagedQueryResult<ArtistSummary> {
  const { getCatalogue } = useDatabases();
  return usePagedCatalogueQuery(['artistSearch', text], async (pageIndex) =>
    searchArtists(await getCatalogue(), text, pageIndex),
  );
}
