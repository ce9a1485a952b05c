import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { lengthOf } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Text } from '../kit/Text';
import { Field, type FieldProps, INPUT_TEXT, NO_RING, useFieldFocus } from './Field';

interface Props extends FieldProps, TextInputProps {
  ref?: Ref<{ focus(): void }>;
  value: string;
  limit?: number;
  /** One line of text that wraps, and makes the field as tall as it needs. */
  wraps?: boolean;
}

/** Android shows no keyboard for a field that takes the focus before its sheet or screen has. */
const LATE_FOCUS = Platform.OS === 'android';

export function TextField({ ref, label, error, note, before, after, limit, wraps, autoFocus, style, ...input }: Props) {
  const native = useRef<TextInput>(null);
  const { frame, focused, onFocus, onBlur } = useFieldFocus();
  useImperativeHandle(ref, () => ({ focus: () => native.current?.focus() }));

  useEffect(() => {
    const timer = autoFocus && LATE_FOCUS ? setTimeout(() => native.current?.focus(), 200) : undefined;
    return () => clearTimeout(timer);
  }, [autoFocus]);

  useEffect(() => {
    if (error) native.current?.focus();
  }, [error]);

  return (
    <Field
      ref={frame}
      {...{ label, error, note, before, after, limit, focused }}
      length={lengthOf(input.multiline ? input.value : input.value.trim())}
    >
      {/* An unseen copy of the text gives the height, which a browser's text area does not find by itself. */}
      {wraps && <Text aria-hidden style={[INPUT_TEXT, styles.wrapping, styles.unseen]}>{`${input.value} `}</Text>}
      <TextInput
        ref={native}
        aria-label={label}
        aria-invalid={!!error}
        autoFocus={autoFocus && !LATE_FOCUS}
        autoComplete="off"
        placeholderTextColor={colors.secondary}
        submitBehavior={input.multiline ? 'newline' : 'submit'}
        blurOnSubmit={false}
        {...input}
        {...(wraps && {
          multiline: true,
          scrollEnabled: false,
          // A browser's text area submits on Enter only with this.
          blurOnSubmit: !!input.onSubmitEditing,
          onChangeText: (text: string) => input.onChangeText?.(text.replace(/\n/g, ' ')),
        })}
        onFocus={onFocus}
        onBlur={onBlur}
        style={[
          INPUT_TEXT,
          NO_RING,
          input.multiline && styles.multiline,
          wraps && styles.wrapping,
          wraps && StyleSheet.absoluteFill,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  wrapping: { paddingVertical: spacing.md, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  unseen: { opacity: 0 },
  multiline: { minHeight: 88, maxHeight: 180, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
