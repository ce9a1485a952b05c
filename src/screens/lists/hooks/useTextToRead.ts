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
  const [hasEarlierCorrections, setHasEarlierCorrections] = useState(false);

  const carriedTo = (text: string) => correctionsAfterEdit(currentHome().spaces, values, [textToRead, text]);

  const earlierFor = (text: string, carried: Partial<Corrections>) =>
    earlierCorrectionsOf({ ...values, ...carried, text });

  function correctionsFor(text: string): Partial<Corrections> {
    const carried = carriedTo(text);
    return earlierFor(text, carried) ?? carried;
  }

  function readNow(text: string, carried = carriedTo(text)): void {
    const earlier = earlierFor(text, carried);
    change({ text, ...(earlier ?? carried) });
    setTextToRead(text);
    setHasEarlierCorrections((had) => !!earlier || (had && carried !== NO_CORRECTIONS));
  }

  function dropCorrections(): void {
    change(NO_CORRECTIONS);
    setHasEarlierCorrections(false);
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
    startAnotherList: (text: string) => readNow(text, NO_CORRECTIONS),
    hasEarlierCorrections,
    dropCorrections,
  };
}
