import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalSection } from '../../components/journal/JournalSection';
import { QueryContent } from '../../components/states/QueryContent';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { usePlaceQuery } from '../../queries/places';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { InventoryEntry } from './InventoryEntry';
import { LocationMap } from './LocationMap';
import { PlaceActions } from './PlaceActions';
import { PlaceWorksSection } from './PlaceWorksSection';

export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);

  return (
    <QueryContent query={placeQuery}>
      {(place) => (
        <ScrollScreen key={place.id}>
          <LocationMap place={place} />
          <ScreenTitle
            variant="title"
            title={place.name}
            subtitle={formatPlaceSubtitle(place, t)}
          />
          <PlaceActions place={place} />
          <PlaceWorksSection placeId={place.id} />
          <InventoryEntry place={place} />
          <JournalSection subject={{ placeId: place.id }} />
        </ScrollScreen>
      )}
    </QueryContent>
  );
}
