import type { ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import { useAllPlacesQuery } from '../../queries/places';
import { MapHeader } from './MapHeader';
import { PlaceBrowser } from './PlaceBrowser';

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
