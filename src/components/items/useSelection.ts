import { useCallback, useMemo, useState } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import { useHome } from '../../store/home';

/** Selecting items. One that a filter hides stays selected, and one that has been deleted does not. */
export function useSelection() {
  const items = useHome((home) => home.items);
  const [marked, setMarked] = useState<ReadonlySet<string> | null>(null);

  /** Selects all of the ids, or lets them go if all were selected. Starts selecting if need be. */
  const toggle = useCallback((ids: readonly string[]) => {
    setMarked((current) => {
      const next = new Set(current);
      const had = ids.every((id) => next.has(id));
      for (const id of ids) next[had ? 'delete' : 'add'](id);
      return next;
    });
  }, []);
  const end = useCallback(() => setMarked(null), []);
  useBackButton(marked !== null, end);

  const selected = useMemo(() => (marked ? items.filter(({ id }) => marked.has(id)) : []), [marked, items]);
  return { marked, selected, toggle, end };
}
