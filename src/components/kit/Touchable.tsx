import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '../../theme/metrics';
import { shieldTap } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a button that stays chosen, such as a filter. */
  selected?: boolean;
  /** Whether a second tap right after the first counts. By default it does only for what toggles. */
  repeatable?: boolean;
}

/** Whatever can be tapped: a button by default, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  role = 'button',
  selected,
  repeatable = role !== 'button' || selected !== undefined,
  disabled,
  onPress,
  ...rest
}: TouchableProps) {
  function press(event: GestureResponderEvent) {
    if (!repeatable) shieldTap(event);
    onPress?.(event);
  }

  /** A browser presses only buttons with the space bar. */
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      {...(role !== 'button' && { onKeyDown })}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
