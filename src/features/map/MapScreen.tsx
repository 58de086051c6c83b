import type { ReactNode } from 'react';

import { MapHeader } from './MapHeader';
import { PlaceBrowser } from './PlaceBrowser';
import { QueryContent } from '../../components/QueryContent';
import { useAllPlacesQuery } from '../../queries/places';

export function MapScreen(): ReactNode {
  const placesQuery = useAllPlacesQuery();

  return (
    <>
      <MapHeader />
      <QueryContent query={placesQuery}>
        {(places) => <PlaceBrowser allPlaces={places} />}
      </QueryContent>
    </>
  );
}
