import { keepPreviousData } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { PlaceRow } from '../../components/place/PlaceRow';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { type NameMatches, searchByName } from '../../storage/catalogue/search/searchByName';
import { Icon } from '../../ui/Icon';
import { ArtistRow } from './ArtistRow';

interface NameMatchRowsProps {
  text: string;
  correctedText: string | null;
  /** Set where the results below are artists themselves. */
  omitsArtists?: boolean;
}

/** Links to the artists and the place that `text`, or else its correction, names. */
export function NameMatchRows({
  text,
  correctedText,
  omitsArtists = false,
}: NameMatchRowsProps): ReactNode {
  const openPlace = useOpenPlace();
  const { data: matches } = useCatalogueQuery<NameMatches>(
    ['nameMatches', text, correctedText],
    (catalogue) => searchByName(catalogue, [text, correctedText ?? '']),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  return (
    <>
      {!omitsArtists &&
        matches?.artists.map((artist) => (
          <ArtistRow key={artist.id} artist={artist} leading={<Icon icon={UserRound} />} />
        ))}
      {matches?.places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => openPlace(place.id)} />
      ))}
    </>
  );
}
