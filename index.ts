import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';

void preventAutoHideAsync();
registerRootComponent(App);
