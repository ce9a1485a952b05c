import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface Props {
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}

/** Shows a field's value inside its box, and opens the platform's picker. */
export function ValueButton({ label, text, icon, onPress }: Props) {
  return (
    <Touchable aria-label={label} aria-valuetext={text} onPress={onPress} style={[shapes.row, styles.button]}>
      <Text style={shapes.fill}>{text}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 48, paddingHorizontal: spacing.md } });
