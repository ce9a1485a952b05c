import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';

import { ItemBadges } from '../../src/components/items/ItemRow';
import { QuantityStepper } from '../../src/components/items/QuantityStepper';
import { ContainerMenuButton } from '../../src/components/moving/ContainerMenuButton';
import { flagItems } from '../../src/store/actions/items';
import { homeOf } from '../support/homes';
import { letAppCatchUp, openApp, press, stored, type } from './app';

const HOME = homeOf(['Cup', 'Lamp', 'Vase']);

it('keeps a form clear of the status bar, the home bar and the keyboard', async () => {
  await openApp(HOME);
  await press('Room, 3 items', '+ Item');
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  const [host] = frame.findAllByType('View');
  expect(host.props.children[0].props.style).toContainEqual({ paddingTop: 47 });
  expect(host.props.children.at(-1).props.style).toEqual({ height: 34 });

  fireEvent(host, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }));
  await letAppCatchUp();
  expect(host).toHaveStyle({ paddingBottom: 300 - 34 });
});

it('saves the autocorrected name when the correction and the return key arrive together', async () => {
  await openApp(HOME);
  await press('Room, 3 items', '+ Item');
  type('Name', 'Scisors');
  const { onChangeText, onSubmitEditing } = screen.getByLabelText('Name').props;
  act(() => void [onChangeText('Scissors'), onSubmitEditing()]);
  await letAppCatchUp();
  expect((await stored()).items.at(-1).name).toBe('Scissors');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('lets the tab labels grow only as far as the bar has room', async () => {
  await openApp(HOME);
  expect(screen.getByText('Calendar').props).toMatchObject({ numberOfLines: 1, maxFontSizeMultiplier: 1.15 });
});

it('makes the tiles draggable once they are drawn', async () => {
  await openApp(HOME);
  await letAppCatchUp();
  expect(within(screen.getByTestId('draggable')).getByLabelText('Room, 3 items')).toBeOnTheScreen();
});

it('announces errors and toasts', async () => {
  await openApp(HOME);
  await press('Room, 3 items', '+ Item', 'Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Name is required');
  type('Name', 'Mug');
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved “Mug”');
});

it('keeps a touch on Undo that the toast would take over as it slides', async () => {
  await openApp(HOME);
  await act(() => flagItems(['item-1'], true));
  await letAppCatchUp();
  expect(screen.getByLabelText('Undo').props.onResponderTerminationRequest()).toBe(false);
});

it('asks before the system’s back closes a sheet with typed text', async () => {
  await openApp(HOME);
  await press('Room, 3 items', '+ Container');
  type('Name', 'Crate');
  act(() => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await press('Keep editing');
  expect(screen.getByDisplayValue('Crate')).toBeOnTheScreen();
  await press('Close', 'Discard');
});

it('refreshes today on return to the app', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await openApp();
  AppState.addEventListener.mockClear();
  await press('Calendar');
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByLabelText(/January 8, 2027, today/)).toBeOnTheScreen();
});

it.each([
  ['a space', QuantityStepper, () => press('Room, 3 items')],
  [
    'search results',
    ItemBadges,
    () => press('Search').then(() => fireEvent.changeText(screen.getByTestId('search-input'), 'room')),
  ],
])('redraws only the edited row of %s', async (_, part, open) => {
  await openApp(HOME);
  await open();
  await letAppCatchUp();
  // A row that redraws gives its parts a new props object.
  const drawn = () => screen.UNSAFE_getAllByType(part).map(({ props }) => props);
  const before = drawn();
  await act(() => flagItems(['item-1'], true));
  expect(drawn().map((props, at) => props !== before[at])).toEqual([false, true, false]);
});

it('redraws only the heading of the container in which something changed', async () => {
  await openApp(homeOf(['A', 'B', 'C'].map((name) => ({ name, container: `Box ${name}` }))));
  await press('Room, 3 items');
  await letAppCatchUp();
  const drawn = () => screen.UNSAFE_getAllByType(ContainerMenuButton).map(({ props }) => props);
  const before = drawn();
  await act(() => flagItems(['item-1'], true));
  expect(drawn().map((props, at) => props !== before[at])).toEqual([false, true, false]);
});

if (Platform.OS === 'android') {
  it('lets the back button end editing and selecting, and asks before it leaves a changed form', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    const back = () => (act(() => void handlers.some((handler) => handler())), letAppCatchUp());

    await openApp(HOME);
    await press('Edit');
    await back();
    await press('Room, 3 items', 'Select');
    await back();
    await press('+ Item');
    type('Name', 'Mug');
    await back();
    await press('Discard');
    await back();
    expect(screen.getByLabelText('Room, 3 items')).toBeOnTheScreen();
  });
}
