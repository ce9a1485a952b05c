import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { createHTML, RichEditor as Pell } from 'react-native-pell-rich-editor';

import { cleanHtml } from '../../../domain/text/html';
import { colors } from '../../../theme/colors';
import { editorPageScript } from './editorPageScript';
import type { EditorProps } from './editorTypes';

// The library's own toolbar calls this, but its types leave it out.
declare module 'react-native-pell-rich-editor' {
  interface RichEditor {
    showAndroidKeyboard(): void;
  }
}

const POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

/** The editor's page, which may run its own inline script and load nothing at all. */
const PAGE = {
  html: createHTML({
    color: colors.text,
    backgroundColor: 'transparent',
    // Android's web view follows the system's text size by itself.
    contentCSSText: `font-size: ${16 * (Platform.OS === 'ios' ? PixelRatio.getFontScale() : 1)}px;`,
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: 'sentences',
  }).replace('<head>', `<head><meta http-equiv="Content-Security-Policy" content="${POLICY}">`),
};

export function RichEditor({ ref, label, initialHtml, onChange, onFormats, onFocus, onBlur }: EditorProps) {
  const pell = useRef<Pell>(null);
  const loaded = useRef(false);
  const latest = useRef(initialHtml);
  const touched = useRef(false);
  const [page, setPage] = useState({ key: 0, html: initialHtml });

  useImperativeHandle(ref, () => ({
    format: (format) => pell.current?.sendAction(format, 'result'),
    // Until the page has loaded it cannot answer, and cannot have been typed in.
    read: async () => (loaded.current && pell.current ? pell.current.getContentHtml() : latest.current),
  }));

  /** A phone short of memory may end the page's process while the app is in the background. */
  function restart() {
    loaded.current = false;
    setPage(({ key }) => ({ key: key + 1, html: cleanHtml(latest.current) }));
  }

  /** Android may close the keyboard as the focus leaves a native field. Asking moves the focus, so it is done once a touch. */
  function takeFocus() {
    if (touched.current) pell.current?.showAndroidKeyboard();
    touched.current = false;
    onFocus();
  }

  return (
    <View testID="editor-frame" style={styles.frame} onTouchStart={() => (touched.current = true)}>
      <Pell
        {...PAGE}
        key={page.key}
        ref={pell}
        useContainer={false}
        scrollEnabled
        injectedJavaScript={editorPageScript(label)}
        initialContentHTML={page.html}
        editorInitializedCallback={() => {
          loaded.current = true;
          pell.current?.registerToolbar(onFormats);
        }}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
        onChange={(html) => onChange((latest.current = html))}
        onFocus={takeFocus}
        onBlur={onBlur}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
