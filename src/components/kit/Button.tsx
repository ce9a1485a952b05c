import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** Buttons side by side that share the width. With large text they wrap. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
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
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
  main: { minHeight: 48, backgroundColor: colors.accent },
  danger: { minHeight: 48, backgroundColor: colors.danger },
  plain: { minHeight: 48, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  link: { borderRadius: radii.pill },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
