import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createHTML, RichEditor as Pell } from 'react-native-pell-rich-editor';

import { colors } from '../../../theme/colors';
import { EDITOR_HEIGHT, type EditorProps } from './editorTypes';

const POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

/** The editor's page, which may run its own inline script and load nothing at all. */
const PAGE = {
  html: createHTML({
    color: colors.text,
    backgroundColor: 'transparent',
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: 'sentences',
  }).replace('<head>', `<head><meta http-equiv="Content-Security-Policy" content="${POLICY}">`),
};

export function RichEditor({ ref, label, initialHtml, onChange, onFocus, onBlur }: EditorProps) {
  const pell = useRef<Pell>(null);
  const loaded = useRef(false);

  useImperativeHandle(ref, () => ({
    format: (format) => pell.current?.sendAction(format, 'result'),
    // Until the page has loaded it cannot answer, and cannot have been typed in.
    read: async () => (loaded.current && pell.current ? pell.current.getContentHtml() : initialHtml),
  }));

  return (
    <View style={styles.frame}>
      <Pell
        {...PAGE}
        ref={pell}
        aria-label={label}
        useContainer={false}
        scrollEnabled
        initialContentHTML={initialHtml}
        editorInitializedCallback={() => (loaded.current = true)}
        onChange={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: EDITOR_HEIGHT } });
