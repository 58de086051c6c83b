import { PlaceScreen } from '../features/place/PlaceScreen';
import { PlaceWorksScreen } from '../features/place/PlaceWorksScreen';
import { TourScreen } from '../features/tours/TourScreen';
import { ToursScreen } from '../features/tours/ToursScreen';

export const heritageScreens = {
  Place: { screen: PlaceScreen, linking: 'place/:placeId' },
  PlaceWorks: { screen: PlaceWorksScreen, linking: 'place/:placeId/works' },
  Tours: { screen: ToursScreen, linking: 'tours' },
  Tour: { screen: TourScreen, linking: 'tour/:tourId' },
};
