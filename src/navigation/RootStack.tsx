import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { UnavailableState } from '../components/states/UnavailableState';
import { ArtistScreen } from '../features/artist/ArtistScreen';
import { AudioGuideScreen } from '../features/audio-guide/AudioGuideScreen';
import { GuideLinkScreen } from '../features/audio-guide/GuideLinkScreen';
import { VoiceSettingsScreen } from '../features/audio-guide/voices/VoiceSettingsScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CompareScreen } from '../features/compare/CompareScreen';
import { AddToDayPlanScreen } from '../features/day-planner/AddToDayPlanScreen';
import { DayPlanMapScreen } from '../features/day-planner/DayPlanMapScreen';
import { DayPlanScreen } from '../features/day-planner/DayPlanScreen';
import { DayPlansScreen } from '../features/day-planner/DayPlansScreen';
import { JournalEntryScreen } from '../features/journal/JournalEntryScreen';
import { JournalScreen } from '../features/journal/JournalScreen';
import { JournalTrashScreen } from '../features/journal/trash/JournalTrashScreen';
import { AddWorkScreen } from '../features/library/add-work/AddWorkScreen';
import { CollectionScreen } from '../features/library/collections/CollectionScreen';
import { CollectionsScreen } from '../features/library/collections/CollectionsScreen';
import { ExhibitionPreviewScreen } from '../features/library/exhibitions/ExhibitionPreviewScreen';
import { ExhibitionScreen } from '../features/library/exhibitions/ExhibitionScreen';
import { ExhibitionsScreen } from '../features/library/exhibitions/ExhibitionsScreen';
import { FavouritesScreen } from '../features/library/favourites/FavouritesScreen';
import { RecentlyViewedScreen } from '../features/library/history/RecentlyViewedScreen';
import { LookCloselyScreen } from '../features/look-closely/LookCloselyScreen';
import { PlaceScreen } from '../features/place/PlaceScreen';
import { PlaceCollectionScreen } from '../features/place/work-lists/PlaceCollectionScreen';
import { PlaceWorksScreen } from '../features/place/work-lists/PlaceWorksScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { RecoverySheet } from '../features/recovery/RecoverySheet';
import { CreditsScreen } from '../features/settings/CreditsScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { StoryScreen } from '../features/stories/StoryScreen';
import { TourScreen } from '../features/tours/TourScreen';
import { ToursScreen } from '../features/tours/ToursScreen';
import { WishlistScreen } from '../features/wishlist/WishlistScreen';
import { WorkScreen } from '../features/work/WorkScreen';
import { WorkZoomScreen } from '../features/work/WorkZoomScreen';
import { galleryScreenConfig } from './galleryScreenConfig';
import { HeaderAppearance } from './HeaderAppearance';
import { ScreenLayout } from './ScreenLayout';
import { ScreenRetention } from './ScreenRetention';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  layout: ({ children, descriptors, state }) => (
    <HeaderAppearance
      focusedOptions={state.routes.map(({ key }) => descriptors[key]?.options).at(-1)}
    >
      {children}
    </HeaderAppearance>
  ),
  screenLayout: ({ children }) => (
    <ScreenRetention>
      <ScreenLayout insetEdge="bottom">{children}</ScreenLayout>
    </ScreenRetention>
  ),
  screenOptions: ({ theme }) => ({
    // From iOS 26, a swipe anywhere goes back by default, which conflicts with maps, zoom and paging.
    fullScreenGestureEnabled: false,
    // Each screen renders its title in its content, with `ScreenTitle`.
    headerTitle: '',
    headerBackButtonDisplayMode: 'minimal',
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerTintColor: theme.colors.text,
    statusBarStyle: theme.dark ? 'light' : 'dark',
  }),
  screens: {
    // The tab bar and the tab screens apply the safe area themselves.
    Tabs: {
      screen: Tabs,
      layout: ({ children }) => (
        <>
          {children}
          <RecoverySheet />
        </>
      ),
      options: { headerShown: false },
    },
    Work: { screen: WorkScreen, linking: 'work/:workId' },
    WorkZoom: { screen: WorkZoomScreen, linking: 'work/:workId/zoom', ...galleryScreenConfig },
    Artist: { screen: ArtistScreen, linking: 'artist/:artistId' },
    AudioGuide: { screen: AudioGuideScreen, linking: 'guide' },
    GuideLink: { screen: GuideLinkScreen, linking: ':kind(work|place)/:id/guide' },
    LookClosely: {
      screen: LookCloselyScreen,
      linking: 'work/:workId/look-closely',
      ...galleryScreenConfig,
    },
    Compare: { screen: CompareScreen, linking: 'work/:workId/compare' },
    Quiz: { screen: QuizScreen, linking: 'quiz' },
    Story: { screen: StoryScreen, linking: 'story/:storyId', ...galleryScreenConfig },

    Place: { screen: PlaceScreen, linking: 'place/:placeId' },
    PlaceWorks: { screen: PlaceWorksScreen, linking: 'place/:placeId/works' },
    PlaceCollection: { screen: PlaceCollectionScreen, linking: 'place/:placeId/collection' },
    Tours: { screen: ToursScreen, linking: 'tours' },
    Tour: { screen: TourScreen, linking: 'tour/:tourId' },

    DayPlans: { screen: DayPlansScreen, linking: 'day-plans' },
    DayPlan: { screen: DayPlanScreen, linking: 'day-plans/:planId' },
    DayPlanMap: { screen: DayPlanMapScreen, linking: 'day-plans/:planId/map' },
    AddToDayPlan: { screen: AddToDayPlanScreen, linking: 'place/:placeId/add' },

    AddWork: { screen: AddWorkScreen, linking: 'work/:workId/add' },
    Favourites: { screen: FavouritesScreen, linking: 'library/favourites' },
    RecentlyViewed: { screen: RecentlyViewedScreen, linking: 'library/recently-viewed' },
    Collections: { screen: CollectionsScreen, linking: 'library/collections' },
    Collection: { screen: CollectionScreen, linking: 'library/collections/:collectionId' },
    Exhibitions: { screen: ExhibitionsScreen, linking: 'library/exhibitions' },
    Exhibition: { screen: ExhibitionScreen, linking: 'library/exhibitions/:exhibitionId' },
    ExhibitionPreview: {
      screen: ExhibitionPreviewScreen,
      linking: 'library/exhibitions/:exhibitionId/preview',
      ...galleryScreenConfig,
    },
    Journal: { screen: JournalScreen, linking: 'library/journal' },
    JournalEntry: {
      screen: JournalEntryScreen,
      linking: 'library/journal/:entryId',
      // One route per `entryId`, so that two entries never share editor state.
      getId: ({ params }: { params?: { entryId?: string } }) => params?.entryId,
    },
    JournalTrash: { screen: JournalTrashScreen, linking: 'library/journal-trash' },
    Wishlist: { screen: WishlistScreen, linking: 'library/wishlist' },

    VoiceSettings: { screen: VoiceSettingsScreen, linking: 'settings/voice' },
    Backup: { screen: BackupScreen, linking: 'settings/backup' },
    Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
    Credits: { screen: CreditsScreen, linking: 'settings/credits' },
    NotFound: { screen: UnavailableState, linking: 'not-found' },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
  interface RootNavigator extends RootStackType {}
}
