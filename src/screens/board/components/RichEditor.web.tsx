import { type ClipboardEvent, useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';

import { INPUT_TEXT } from '../../../components/fields/Field';
import { spacing } from '../../../theme/metrics';
import type { EditorProps, Format } from './editorTypes';

const COMMANDS: Record<Format, string> = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};

/** Several lines go in as escaped HTML in one step, because `insertText` edits the page once for every line. */
function pasteAsText(event: ClipboardEvent) {
  event.preventDefault();
  const innerText = event.clipboardData.getData('text/plain');
  if (!innerText.includes('\n')) return void document.execCommand('insertText', false, innerText);
  const holder = Object.assign(document.createElement('div'), { innerText });
  document.execCommand('insertHTML', false, holder.innerHTML.replace(/(^| |<br>) /g, '$1&nbsp;'));
}

/** Chromium puts the caret at the start of a line that it makes into a list. */
function keepingCaret(box: HTMLElement, selection: Selection, command: () => void) {
  function lettersBeforeCaret() {
    const range = new Range();
    range.setStart(box, 0);
    range.setEnd(selection.focusNode ?? box, selection.focusOffset);
    return range.toString().length;
  }
  const wanted = lettersBeforeCaret();
  command();
  for (let left = wanted; left > 0 && lettersBeforeCaret() < wanted; left--)
    selection.modify('move', 'forward', 'character');
}

export function RichEditor({ ref, label, initialHtml, onChange, onFormats, onFocus, onBlur }: EditorProps) {
  const box = useRef<HTMLDivElement>(null);
  const [content] = useState({ __html: initialHtml });

  const reportFormats = useCallback(() => {
    const isOn = ([, command]: [string, string]) =>
      document.activeElement === box.current && document.queryCommandState(command);
    onFormats(
      Object.entries(COMMANDS)
        .filter(isOn)
        .map(([format]) => format),
    );
  }, [onFormats]);
  useEffect(() => {
    document.addEventListener('selectionchange', reportFormats);
    return () => document.removeEventListener('selectionchange', reportFormats);
  }, [reportFormats]);

  useImperativeHandle(ref, () => ({
    format(format) {
      box.current?.focus();
      const selection = getSelection();
      if (box.current && selection) keepingCaret(box.current, selection, () => document.execCommand(COMMANDS[format]));
      reportFormats();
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
        flex: '1 1 0px',
        paddingBlock: spacing.md,
        boxSizing: 'border-box',
        overflowY: 'auto',
        outline: 'none',
      }}
    />
  );
}
