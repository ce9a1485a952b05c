import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PostEditorScreen } from '../screens/board/PostEditorScreen';
import { ItemFormScreen } from '../screens/items/ItemFormScreen';
import { AddSeveralScreen } from '../screens/lists/AddSeveralScreen';
import { RecoveryScreen } from '../screens/more/RecoveryScreen';
import { PlanFormScreen } from '../screens/planner/PlanFormScreen';
import { SpaceFormScreen } from '../screens/spaces/SpaceFormScreen';
import { useHomeState } from '../store/home';
import { colors } from '../theme/colors';
import type { Routes } from './routes';
import { STACK_OPTIONS, useHomeKey } from './stackOptions';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card, border: colors.separator },
};

export function RootStack() {
  const readable = useHomeState(({ status }) => status === 'ready');
  const homeKey = useHomeKey();
  const navigation = useNavigationContainerRef<Routes>();
  useBrowserBack(navigation);
  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator {...STACK_OPTIONS}>
        {readable ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Group navigationKey={homeKey}>
              <Stack.Screen name="SpaceForm" getComponent={() => SpaceFormScreen} />
              <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
              <Stack.Screen name="AddSeveral" getComponent={() => AddSeveralScreen} />
              <Stack.Screen name="PlanForm" getComponent={() => PlanFormScreen} />
              <Stack.Screen name="PostEditor" getComponent={() => PostEditorScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
