import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { homeOf, homeWithPosts } from '../support/homes';
import { letAppCatchUp, openApp, press, restartApp, type } from './app';

async function addMug() {
  await press('Room, 1 item', '+ Item');
  type('Name', 'Mug');
  await press('Save');
}

it('records into a home stored in parts, and finds it all again after a restart', async () => {
  await openApp({ ...homeOf(['Cup']), posts: homeWithPosts(40).posts });
  await addMug();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
  await restartApp();
  expect(screen.getByLabelText('Room, 2 items')).toBeOnTheScreen();
});

it('copies the home as the app is left, outside cloud backups, and restores it after a wipe', async () => {
  await openApp(homeOf(['Cup']));
  await addMug();
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await letAppCatchUp();
  const folders = [...disk].filter(([, text]) => text.includes('Mug')).map(([path]) => path.split('/')[0]);
  expect(folders).toEqual([Platform.OS === 'ios' ? 'cache' : 'documents']);

  await AsyncStorage.clear();
  await restartApp();
  expect(screen.getByText('2 items, 1 space, 0 plans, 0 posts')).toBeOnTheScreen();
  await press('Restore');
  expect(screen.getByLabelText('Room, 2 items')).toBeOnTheScreen();
});

it('brings a half-typed item back after the app is killed', async () => {
  await openApp(homeOf(['Cup']));
  await press('Room, 1 item', '+ Item');
  type('Name', 'Half a na');
  await letAppCatchUp();
  await restartApp();
  await press('Room, 1 item', '+ Item');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');
});
