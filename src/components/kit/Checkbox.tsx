import { StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function Tick({ checked }: { checked: boolean }) {
  const name = checked ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline';
  return <Icon name={name} size={24} color={checked ? colors.success : colors.secondary} />;
}

interface Props extends TouchableProps {
  label: string;
  checked: boolean;
  /** Whether a tick crosses the label out. */
  crossOut?: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, crossOut, onChange, style }: Props) {
  const crossed = checked && crossOut;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[shapes.row, styles.box, style]}
    >
      <Tick checked={checked} />
      <Text tone={crossed ? 'secondary' : 'text'} style={[shapes.fill, crossed && styles.crossed]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm },
  crossed: { textDecorationLine: 'line-through' },
});
