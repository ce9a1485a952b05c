import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon } from '../components/kit/Icon';
import { Text } from '../components/kit/Text';
import { useVocabulary } from '../hooks/useVocabulary';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { fonts } from '../theme/typography';
import type { TabRoutes } from './routes';
import { TabStack } from './TabStack';

// On by default on phones. In a browser, it takes the other tabs' controls out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'floor-plan', getStart: () => HomeScreen },
  { name: 'Search', icon: 'magnify', getStart: () => SearchScreen },
  { name: 'Planner', icon: 'clipboard-check-outline', getStart: () => PlannerScreen },
  { name: 'Calendar', icon: 'calendar-month-outline', getStart: () => CalendarScreen },
  { name: 'More', icon: 'dots-horizontal', getStart: () => MoreScreen },
] as const;

/** On a slow phone, the time that a keyboard takes to rise is too short to read the vocabulary in. */
const AFTER_START_UP_MS = 1500;

export function Tabs() {
  useVocabulary(AFTER_START_UP_MS);
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        // The bar has a fixed height and five labels to fit, so they grow only a little with the system's text.
        tabBarLabel: ({ color, children }) => (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={[styles.label, { color }]}>
            {children}
          </Text>
        ),
        tabBarStyle: { height: 60 + bottom },
      }}
    >
      {TABS.map(({ name, icon, getStart }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused, color }) => (
              <View style={[styles.icon, focused && styles.focused]}>
                <Icon name={icon} color={color} />
              </View>
            ),
          }}
        >
          {() => <TabStack getStart={getStart} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, marginTop: 2 },
  icon: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  focused: { backgroundColor: colors.accent },
});
