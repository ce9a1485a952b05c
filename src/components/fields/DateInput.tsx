import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { dayOf, dayWithEveryTime, momentOf, shortDay, timeOf } from '../../domain/text/dates';
import { colors } from '../../theme/colors';
import { askInSheet } from './askInSheet';
import { ValueButton } from './ValueButton';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, and empty for none. */
  value: string;
  onChange(value: string): void;
}

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const isDate = mode === 'date';
  const initial = isDate
    ? momentOf(value || dayOf(new Date()))
    : momentOf(dayWithEveryTime(new Date()), value || '09:00');
  const accept = (moment: Date | undefined) => moment && onChange(isDate ? dayOf(moment) : timeOf(moment));

  async function open() {
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({ mode, value: initial, onValueChange: (_, moment) => accept(moment) });
    }
    const render = (moment: Date, setMoment: (moment: Date) => void) => (
      <DateTimePicker
        mode={mode}
        display={isDate ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.accentText}
        value={moment}
        onValueChange={(_, picked) => setMoment(picked)}
        style={styles.picker}
      />
    );
    accept(await askInSheet({ title: label, initial, render }));
  }

  const text = value && isDate ? shortDay(value) : value || 'None';
  return <ValueButton label={label} text={text} icon={isDate ? 'calendar-outline' : 'clock-outline'} onPress={open} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
