import { type ClipboardEvent, useImperativeHandle, useRef, useState } from 'react';

import { INPUT_TEXT } from '../../../components/fields/Field';
import { spacing } from '../../../theme/metrics';
import { EDITOR_HEIGHT, type EditorProps, type Format } from './editorTypes';

const COMMANDS: Partial<Record<Format, string>> = {
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};

function pasteAsText(event: ClipboardEvent) {
  event.preventDefault();
  document.execCommand('insertText', false, event.clipboardData.getData('text/plain'));
}

export function RichEditor({ ref, label, initialHtml, onChange, onFocus, onBlur }: EditorProps) {
  const box = useRef<HTMLDivElement>(null);
  const [content] = useState({ __html: initialHtml });

  useImperativeHandle(ref, () => ({
    format(format) {
      box.current?.focus();
      document.execCommand(COMMANDS[format] ?? format);
    },
    read: async () => box.current?.innerHTML ?? initialHtml,
  }));

  return (
    <div
      ref={box}
      contentEditable
      role="textbox"
      aria-multiline
      aria-label={label}
      dangerouslySetInnerHTML={content}
      onInput={({ currentTarget }) => onChange(currentTarget.innerHTML)}
      onPaste={pasteAsText}
      // Dropped HTML would load its images before the allowlist saw it.
      onDrop={(event) => event.preventDefault()}
      onFocus={onFocus}
      onBlur={onBlur}
      style={{
        ...INPUT_TEXT,
        height: EDITOR_HEIGHT,
        paddingBlock: spacing.md,
        boxSizing: 'border-box',
        overflowY: 'auto',
        outline: 'none',
      }}
    />
  );
}
