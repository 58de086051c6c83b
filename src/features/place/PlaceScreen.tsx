import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalSection } from '../../components/journal/JournalSection';
import { QueryContent } from '../../components/states/QueryContent';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import type { PlaceDetail } from '../../storage/catalogue/placeDetail';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { CollectionSection } from './CollectionSection';
import { InventoryEntry } from './InventoryEntry';
import { LocationMap } from './LocationMap';
import { NearbySection } from './NearbySection';
import { LeadPicture } from './picture/LeadPicture';
import { useLeadPicture } from './picture/useLeadPicture';
import { PlaceActions } from './PlaceActions';
import { PlaceDescription } from './PlaceDescription';
import { ToursSection } from './ToursSection';
import { usePlaceDetailQuery } from './usePlaceDetailQuery';
import { ViewsSection } from './ViewsSection';
import { VisitSection } from './visit/VisitSection';
import { WishlistNoteSection } from './WishlistNoteSection';

function PlaceContent({ detail }: { detail: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const { place, heldWorks, views } = detail;
  const { picture, skipPicture } = useLeadPicture(detail);

  return (
    <ScrollScreen>
      {picture ? (
        <LeadPicture place={place} picture={picture} onMissing={skipPicture} />
      ) : (
        <LocationMap place={place} />
      )}
      <ScreenTitle variant="title" title={place.name} subtitle={formatPlaceSubtitle(place, t)} />
      <PlaceActions place={place} />
      <PlaceDescription place={place} />
      <VisitSection place={place} />
      <CollectionSection place={place} works={heldWorks} />
      <ViewsSection
        placeId={place.id}
        views={views}
        photograph={picture?.kind === 'photograph' ? picture : undefined}
      />
      <ToursSection place={place} />
      <NearbySection place={place} hasMap={picture !== undefined} />
      <WishlistNoteSection place={place} />
      <JournalSection subject={{ placeId: place.id }} mergedIds={place.mergedIds} />
      <InventoryEntry place={place} />
    </ScrollScreen>
  );
}

export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  return (
    <QueryContent query={usePlaceDetailQuery(route.params.placeId)}>
      {(detail) => <PlaceContent key={detail.place.id} detail={detail} />}
    </QueryContent>
  );
}
