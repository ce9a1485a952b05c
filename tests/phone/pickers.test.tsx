import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { homeOf } from '../support/homes';
import { openApp, press, stored, type } from './app';

const IOS = Platform.OS === 'ios';

/** On iOS the wheel is in a sheet that has to be opened and confirmed. */
async function pick(label, id) {
  if (IOS) await press(label);
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  act(() => picker.props.onValueChange(id, 1));
  if (IOS) await press('Done');
}

/** Returns the moment that the picker opened on. */
async function pickMoment(label, moment) {
  await press(label);
  const picker = IOS ? screen.UNSAFE_getByType('DateTimePicker').props : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.mode).toBe(label.toLowerCase());
  act(() => void picker.onValueChange({}, moment));
  if (IOS) await press('Done');
  return picker.value;
}

it('records an item with the native pickers', async () => {
  await openApp(
    homeOf([
      { name: 'Pan', space: 'Kitchen', container: 'Drawer' },
      { name: 'Pegs', space: 'Shed', container: 'Tub' },
    ]),
  );
  await press('Kitchen, 1 item', 'Add to Drawer');
  type('Name', 'Whisk');
  await pick('Space', 'Shed');
  await pick('Container', 'Tub');
  await pick('Category', '');
  await press('Save');
  expect((await stored()).items[2]).toMatchObject({
    name: 'Whisk',
    spaceId: 'Shed',
    containerId: 'Tub',
    categoryId: null,
  });
});

it('plans with the native date and time pickers, in local time', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await openApp();
  await press('Planner', 'Add plan');
  type('Title', 'Shed');
  await pickMoment('Date', new Date(2027, 2, 1, 0, 5));
  const reopenedOn = await pickMoment('Date', new Date(2027, 2, 14, 23, 55));
  expect(reopenedOn).toEqual(new Date(2027, 2, 1, 12));
  // On a date of long ago, the picker and Hermes disagree about the offset in zones such as Istanbul.
  expect(await pickMoment('Time', new Date(2027, 0, 6, 2, 30))).toEqual(new Date(2027, 0, 6, 9));
  await press('Save');
  expect((await stored()).plans).toMatchObject([{ date: '2027-03-14', time: '02:30' }]);
});
