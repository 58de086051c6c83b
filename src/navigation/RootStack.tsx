import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { UnavailableState } from '../components/states/UnavailableState';
import { ArtistScreen } from '../features/artist/ArtistScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CreditsScreen } from '../features/settings/CreditsScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { WorkScreen } from '../features/work/WorkScreen';
import { WorkZoomScreen } from '../features/work/WorkZoomScreen';
import { activityScreens } from './activityScreens';
import { galleryScreenConfig } from './galleryScreenConfig';
import { guideScreens } from './guideScreens';
import { heritageScreens } from './heritageScreens';
import { libraryScreens } from './libraryScreens';
import { plannerScreens } from './plannerScreens';
import { ScreenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  screenLayout: ({ children }) => <ScreenLayout insetEdge="bottom">{children}</ScreenLayout>,
  screenOptions: ({ theme }) => ({
    // From iOS 26, a swipe anywhere goes back by default, which competes with maps, zoom and paging.
    fullScreenGestureEnabled: false,
    // Each screen sets its title flush left in its own content.
    headerTitle: '',
    headerBackButtonDisplayMode: 'minimal',
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerTintColor: theme.colors.text,
  }),
  screens: {
    // The tab bar and the tab screens apply the safe area themselves.
    Tabs: { screen: Tabs, layout: ({ children }) => children, options: { headerShown: false } },
    Work: { screen: WorkScreen, linking: 'work/:workId' },
    WorkZoom: { screen: WorkZoomScreen, linking: 'work/:workId/zoom', ...galleryScreenConfig },
    Artist: { screen: ArtistScreen, linking: 'artist/:artistId' },
    ...guideScreens,
    ...activityScreens,
    ...heritageScreens,
    ...plannerScreens,
    ...libraryScreens,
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
