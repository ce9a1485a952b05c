import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, type TextStyle, View } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon } from '../kit/Icon';
import { askInSheet } from './askInSheet';
import { Field, type FieldProps, INPUT_TEXT } from './Field';
import { ValueButton } from './ValueButton';

interface Props<Id> extends FieldProps {
  options: readonly { id: Id; name: string }[];
  value: string | null;
  /** The label of the empty choice. A required field shows that choice only while nothing is chosen. */
  none?: string;
  required?: boolean;
  onChange(id: Id | null): void;
}

export function PickerField<Id extends string>({
  options,
  value,
  none = 'None',
  required,
  onChange,
  ...field
}: Props<Id>) {
  const chosen = options.find(({ id }) => id === value);
  const choose = (picked: string) => onChange(options.find(({ id }) => id === picked)?.id ?? null);
  const choices = required && chosen ? options : [{ id: '', name: none }, ...options];

  const picker = (selected: string, onValueChange: (id: string) => void, style?: TextStyle) => (
    <Picker
      aria-label={field.label}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={selected}
      onValueChange={(id) => onValueChange(id)}
      dropdownIconColor={colors.secondary}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {choices.map(({ id, name }) => (
        <Picker.Item key={id} value={id} label={name} />
      ))}
    </Picker>
  );

  async function openWheel() {
    const picked = await askInSheet<string>({ title: field.label, initial: chosen?.id ?? '', render: picker });
    if (picked !== undefined) choose(picked);
  }

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <ValueButton label={field.label} text={chosen?.name ?? none} icon="chevron-down" onPress={openWheel} />
      ) : (
        picker(chosen?.id ?? '', choose, Platform.OS === 'web' ? SELECT : styles.spinner)
      )}
      {Platform.OS === 'web' && (
        <View style={styles.chevron}>
          <Icon name="chevron-down" />
        </View>
      )}
    </Field>
  );
}

const SELECT = {
  ...INPUT_TEXT,
  width: '100%',
  paddingRight: 34,
  appearance: 'none',
  textOverflow: 'ellipsis',
} as TextStyle;

const styles = StyleSheet.create({
  spinner: { color: colors.text },
  wheelItem: { color: colors.text, fontFamily: INPUT_TEXT.fontFamily },
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.sm,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
