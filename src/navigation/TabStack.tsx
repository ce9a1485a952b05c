import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { BoardScreen } from '../screens/board/BoardScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryScreen } from '../screens/categories/CategoryScreen';
import { ChecklistScreen } from '../screens/checklists/ChecklistScreen';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen';
import { BackupScreen } from '../screens/more/BackupScreen';
import { PlanScreen } from '../screens/planner/PlanScreen';
import { SpaceScreen } from '../screens/spaces/SpaceScreen';
import { TipScreen } from '../screens/tips/TipScreen';
import { TipsScreen } from '../screens/tips/TipsScreen';
import type { RouteProps, Routes } from './routes';
import { STACK_OPTIONS, useHomeKey } from './stackOptions';

const Stack = createNativeStackNavigator<Routes>();

/** A screen is named inside a function, so that its code runs only when it is first opened (see metro.config.js). */
export function TabStack({ getStart }: { getStart(): ComponentType<RouteProps<'Start'>> }) {
  const homeKey = useHomeKey();
  return (
    <Stack.Navigator {...STACK_OPTIONS}>
      <Stack.Screen name="Start" getComponent={getStart} />
      <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
      <Stack.Screen name="Checklists" getComponent={() => ChecklistsScreen} />
      <Stack.Screen name="Tips" getComponent={() => TipsScreen} />
      <Stack.Screen name="Tip" getComponent={() => TipScreen} />
      <Stack.Screen name="Board" getComponent={() => BoardScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Group navigationKey={homeKey}>
        <Stack.Screen name="Space" getId={({ params }) => params.spaceId} getComponent={() => SpaceScreen} />
        <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
        <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
        <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
