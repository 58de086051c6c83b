import type { UseQueryResult } from '@tanstack/react-query';

import type { Artist, ArtistSummary } from '../domain/catalogue/artist';
import { getArtist } from '../storage/catalogue/artistRepository';
import { searchArtists } from '../storage/catalogue/search/searchArtists';
import { useCatalogueQuery, usePagedCatalogueQuery, type PagedQueryResult } from './catalogueQuery';

export function useArtistQuery(artistId: string): UseQueryResult<Artist | null> {
  return useCatalogueQuery(['artist', artistId], (catalogue) => getArtist(catalogue, artistId));
}

export function useArtistSearchQuery(text: string): PagedQueryResult<ArtistSummary> {
  return usePagedCatalogueQuery(['artistSearch', text], (catalogue, pageIndex) =>
    searchArtists(catalogue, text, pageIndex),
  );
}
