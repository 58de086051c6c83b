import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExploreScreen } from '../features/explore/ExploreScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { MapScreen } from '../features/map/MapScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import type { TabName } from '../hooks/useOpenTab';
import { Icon } from '../ui/Icon';
import { usePalette } from '../ui/usePalette';
import { ScreenLayout } from './ScreenLayout';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Today: Sun,
  Explore: Search,
  Map: MapIcon,
  Library: Bookmark,
  Settings: Settings2,
};

export const Tabs = createBottomTabNavigator({
  screenLayout: ({ children }) => <ScreenLayout insetEdge="top">{children}</ScreenLayout>,
  screens: {
    Today: { screen: TodayScreen, linking: { path: 'today', alias: [''] } },
    Explore: { screen: ExploreScreen, linking: 'explore' },
    Map: { screen: MapScreen, linking: 'map' },
    Library: { screen: LibraryScreen, linking: 'library' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
  },
}).with(function LocalizedTabs({ Navigator }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Navigator
      screenOptions={({ route }) => {
        const tabName = route.name as TabName;
        const title = t(`common.tabs.${tabName}`);
        return {
          headerShown: false,
          title,
          tabBarAccessibilityLabel: title,
          // The bar has a fixed height, which clips a scaled label.
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: palette.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarIcon: ({ focused }) => (
            <Icon icon={TAB_ICONS[tabName]} colour={focused ? 'accent' : 'textSecondary'} />
          ),
        };
      }}
    />
  );
});

const styles = StyleSheet.create({
  // Wider than the padding of a tab allows, so that "Einstellungen" fits a 320 pt window.
  label: { flexShrink: 0, fontSize: 10, letterSpacing: -0.3, lineHeight: 13, minWidth: 64 },
});
