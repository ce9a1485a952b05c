import { Text as NativeText, type TextProps } from 'react-native';

import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';

export type Tone = 'text' | 'secondary' | 'accentText' | 'danger' | 'success' | 'card';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = variant === 'detail' ? 'secondary' : 'text', style, ...rest }: Props) {
  return <NativeText {...rest} style={[typography[variant], { color: colors[tone] }, style]} />;
}
