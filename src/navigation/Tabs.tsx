import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenLayout } from './ScreenLayout';
import type { TabName } from '../components/useOpenTab';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { MapScreen } from '../features/map/MapScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { Icon } from '../ui/Icon';
import { usePalette } from '../ui/usePalette';

type TabParamList = Record<TabName, undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Today: Sun,
  Explore: Search,
  Map: MapIcon,
  Library: Bookmark,
  Settings: Settings2,
};

/** The root stack infers the parameters of its `Tabs` route from the props type. */
export function Tabs(
  _props: StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>,
): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenLayout insetEdge="top">{children}</ScreenLayout>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} colour={focused ? 'accent' : 'textSecondary'} />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Wider than the padding of a tab allows, so that "Einstellungen" fits a 320 pt window.
  label: { flexShrink: 0, fontSize: 10, letterSpacing: -0.2, lineHeight: 13, minWidth: 64 },
});
