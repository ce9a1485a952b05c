import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { ScrollView } from 'react-native';

import { App } from '../../App';
import { fromJson, toJson } from '../../src/domain/document/format';
import { NEW_HOME } from '../../src/domain/records/snapshot';
import { MAIN_KEY } from '../../src/services/storage/storedParts';

jest.useFakeTimers();
// Dragging asks the scroll view for its native tag, which the preset's stand-in lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

export const letAppCatchUp = () => act(() => jest.advanceTimersByTimeAsync(300));

async function startApp() {
  render(<App />);
  await letAppCatchUp();
}

export async function openApp(home = NEW_HOME) {
  disk.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(MAIN_KEY, toJson(home));
  await startApp();
}

export async function restartApp() {
  screen.unmount();
  await startApp();
}

export const stored = async () => fromJson(await AsyncStorage.getItem(MAIN_KEY));

/** Presses buttons by their names or texts, one after another. */
export async function press(...names) {
  for (const name of names) {
    const [target] = [...screen.queryAllByLabelText(name).reverse(), ...screen.queryAllByText(name)];
    fireEvent.press(target ?? screen.getByLabelText(name));
    await letAppCatchUp();
  }
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
