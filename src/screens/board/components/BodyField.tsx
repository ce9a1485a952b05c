import { type RefObject, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, useFieldFocus } from '../../../components/fields/Field';
import { IconButton } from '../../../components/kit/Button';
import { LIMITS } from '../../../domain/records/limits';
import { cleanHtml, visibleLength } from '../../../domain/text/html';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import type { EditorHandle } from './editorTypes';
import { RichEditor } from './RichEditor';

const FORMATS = [
  { format: 'bold', label: 'Bold', icon: 'format-bold' },
  { format: 'italic', label: 'Italic', icon: 'format-italic' },
  { format: 'underline', label: 'Underline', icon: 'format-underline' },
  { format: 'unorderedList', label: 'Bulleted list', icon: 'format-list-bulleted' },
  { format: 'orderedList', label: 'Numbered list', icon: 'format-list-numbered' },
] as const;

interface Props {
  editor: RefObject<EditorHandle | null>;
  html: string;
  error?: string;
  onChange(html: string): void;
}

export function BodyField({ editor, html, error, onChange }: Props) {
  // The editor reads its text once. Until the user is in it, it starts again when another tab saves the post.
  const [htmlWhenEntered, setHtmlWhenEntered] = useState<string>();
  const startingHtml = htmlWhenEntered ?? html;
  const initialHtml = useMemo(() => cleanHtml(startingHtml), [startingHtml]);
  const { frame, focused, onFocus, onBlur } = useFieldFocus();
  if (focused && htmlWhenEntered === undefined) setHtmlWhenEntered(html);

  function reportChange(changed: string) {
    setHtmlWhenEntered(startingHtml);
    onChange(changed);
  }

  const [active, onFormats] = useState<readonly unknown[]>([]);
  return (
    <Field
      fills
      ref={frame}
      label="Body"
      error={error}
      focused={focused}
      length={visibleLength(html)}
      limit={LIMITS.postBody}
    >
      <View style={styles.toolbar}>
        {FORMATS.map(({ format, ...button }) => (
          <IconButton
            key={format}
            {...button}
            color={colors.text}
            selected={active.includes(format)}
            style={active.includes(format) && styles.active}
            onPress={() => editor.current?.format(format)}
          />
        ))}
      </View>
      <RichEditor
        key={initialHtml}
        onChange={reportChange}
        ref={editor}
        label="Body"
        {...{ initialHtml, onFormats, onFocus, onBlur }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  active: { borderRadius: radii.card, backgroundColor: colors.highlight },
  toolbar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.separator },
});
