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
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<Routes>();

export function TabStack({ start }: { start: ComponentType<RouteProps<'Start'>> }) {
  return (
    <Stack.Navigator {...STACK_OPTIONS}>
      <Stack.Screen name="Start" component={start} />
      <Stack.Screen name="Space" component={SpaceScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Checklists" component={ChecklistsScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="Tips" component={TipsScreen} />
      <Stack.Screen name="Tip" component={TipScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
