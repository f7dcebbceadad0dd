import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapScreen } from '../screens/MapScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { StoreScreen } from '../screens/StoreScreen.js';
import { ToursScreen } from '../screens/ToursScreen.js';
import { colors, sizes, spacing } from '../theme/index.js';
import { ScreenBoundary } from './ScreenBoundary.js';

const BAR_HEIGHT = 60;

const TABS = [
  { name: 'Map', component: MapScreen, Icon: MapIcon },
  { name: 'Tours', component: ToursScreen, Icon: Route },
  { name: 'Store', component: StoreScreen, Icon: ShoppingBag },
  // "Einstellungen" needs more than a quarter of a small phone.
  { name: 'Settings', component: SettingsScreen, Icon: Settings, widthShare: 1.2 },
];

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={ScreenBoundary}
      // Android builds its map view anew each time that is attached again.
      detachInactiveScreens={false}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.white,
        tabBarInactiveTintColor: colors.resting,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, component, Icon, widthShare = 1 }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarItemStyle: { flex: widthShare },
            tabBarIcon: ({ color, focused }) => (
              <Icon color={color} size={sizes.icon} strokeWidth={focused ? 2.4 : 1.8} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, backgroundColor: colors.ink, borderColor: colors.inkRaised },
  label: {
    fontFamily: 'System',
    fontSize: 13,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
});
