import { useCallback, useMemo, useState } from 'react';

import type { Item } from '../../domain/records/schemas';
import { useBackButton } from '../../hooks/useBackButton';

/** Selecting among the items on show. One that a filter hides, or that has gone, does not count as selected. */
export function useSelection(shown: readonly Item[]) {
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

  const selected = useMemo(() => (marked ? shown.filter(({ id }) => marked.has(id)) : []), [marked, shown]);
  return { marked, selected, toggle, end };
}
