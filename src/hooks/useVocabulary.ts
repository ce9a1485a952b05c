import { useEffect } from 'react';

import { prepareNames } from '../domain/suggest/ownItems';
import { currentHome } from '../store/home';

/** Short enough to leave a frame time to draw, and a keystroke time to land. */
const SLICE_MS = 6;

/** Reads the vocabulary and the home's names in idle moments, so that the first key does not wait for it. */
export function useVocabulary(delayMs = 0): void {
  useEffect(() => {
    let steps: Generator<void> | undefined;
    function runSlice() {
      steps ??= prepareNames(currentHome().items);
      const deadline = performance.now() + SLICE_MS;
      while (performance.now() < deadline) if (steps.next().done) return;
      timer = setTimeout(runSlice);
    }
    let timer = setTimeout(runSlice, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
