import { StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { main: 'text', plain: 'text', link: 'accentText', danger: 'card' } satisfies Record<string, Tone>;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
}

export function Button({ label, kind = 'main', icon, style, ...rest }: ButtonProps) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} size={20} color={colors[TONES[kind]]} />}
      <Text
        variant={kind === 'main' || kind === 'danger' ? 'heading' : 'label'}
        tone={TONES[kind]}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  size?: number;
  color?: string;
}

export function IconButton({ label, icon, size = 24, color = colors.accentText, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.icon, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  main: { minHeight: 50, backgroundColor: colors.accent },
  danger: { minHeight: 50, backgroundColor: colors.danger },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  link: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
