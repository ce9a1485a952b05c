import { type ReactNode, type Ref, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { typography } from '../../theme/typography';
import { ErrorText } from '../kit/ErrorText';
import { Text } from '../kit/Text';
import { useScroller } from '../layout/ScrollBody';

export interface FieldProps {
  label: string;
  error?: string;
  /** A word beside the label, such as "Suggested". */
  note?: string;
  /** Buttons before and after the input. */
  before?: ReactNode;
  after?: ReactNode;
}

interface Props extends FieldProps {
  ref?: Ref<View>;
  focused?: boolean;
  /** Takes whatever height the page has left. */
  fills?: boolean;
  length?: number;
  limit?: number;
  children: ReactNode;
}

/** The frame of every input: its label, its box, a count near the limit, and its error. */
export function Field({
  ref,
  label,
  error,
  note,
  before,
  after,
  focused,
  fills,
  length = 0,
  limit = Infinity,
  children,
}: Props) {
  const over = length > limit;
  return (
    <View ref={ref} collapsable={false} style={[styles.field, fills && styles.filling]}>
      <View style={shapes.row}>
        <Text variant="label" tone="secondary" style={shapes.fill} aria-hidden>
          {label}
        </Text>
        {note ? (
          <Text variant="label" tone="success">
            {note}
          </Text>
        ) : null}
        {length > limit * 0.8 && (
          <Text
            variant="detail"
            tone={over ? 'danger' : 'secondary'}
          >{`${formatNumber(length)} / ${formatNumber(limit)}`}</Text>
        )}
      </View>
      <View
        style={[styles.box, fills && styles.filling, focused && styles.focused, (over || !!error) && styles.invalid]}
      >
        {before}
        <View style={shapes.fill}>{children}</View>
        {after}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

/** Tracks a field's focus, and has the page keep the field above the keyboard meanwhile. */
export function useFieldFocus() {
  const frame = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const scroller = useScroller();
  const set = (on: boolean) => {
    setFocused(on);
    scroller?.follow(on ? frame.current : null);
  };
  return { frame, focused, onFocus: () => set(true), onBlur: () => set(false) };
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, alignItems: 'stretch', minHeight: 220 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
});

/** The text inside the box, for native inputs and their browser twins alike. */
export const INPUT_TEXT = {
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.text,
  minHeight: 48,
  paddingLeft: spacing.md,
  paddingRight: spacing.md,
  borderWidth: 0,
  borderRadius: radii.control,
  backgroundColor: 'transparent',
} as const;

/** The box shows the focus, so the browser's own ring is left out. */
export const NO_RING = { outlineStyle: 'solid', outlineWidth: 0 } as const;
