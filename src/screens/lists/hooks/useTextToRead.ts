import { useEffect, useEffectEvent, useState } from 'react';

import { type Corrections, NO_CORRECTIONS } from '../../../domain/lists/corrections';
import type { ListForm } from '../../../domain/lists/preview';
import { correctionsAfterEdit } from '../../../domain/lists/textEdits';
import { currentHome } from '../../../store/home';
import { earlierCorrectionsOf } from '../../../store/listCorrections';

/** A longer text is read when typing pauses, and not at every key. */
const LONGEST_READ_AT_ONCE = 1000;
const PAUSE_MS = 400;

/** The text that the preview shows and the corrections refer to, which may be behind the typed one. */
export function useTextToRead(values: ListForm, change: (fields: Partial<ListForm>) => void) {
  const [textToRead, setTextToRead] = useState(values.text);

  const orEarlier = (text: string, carried: Partial<Corrections>) =>
    earlierCorrectionsOf({ ...values, ...carried, text }) ?? carried;

  const correctionsFor = (text: string) =>
    orEarlier(text, correctionsAfterEdit(currentHome().spaces, values, [textToRead, text]));

  function readNow(text: string, corrections = correctionsFor(text)): void {
    change({ text, ...corrections });
    setTextToRead(text);
  }

  const readAfterPause = useEffectEvent(readNow);
  useEffect(() => {
    if (values.text === textToRead) return;
    const isPasted = Math.abs(values.text.length - textToRead.length) > LONGEST_READ_AT_ONCE;
    const timer = setTimeout(() => readAfterPause(values.text), isPasted ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values.text, textToRead]);

  return {
    textToRead,
    correctionsFor,
    editText: (text: string) => (text.length <= LONGEST_READ_AT_ONCE ? readNow(text) : change({ text })),
    startAnotherList: (text: string) => readNow(text, orEarlier(text, NO_CORRECTIONS)),
  };
}
