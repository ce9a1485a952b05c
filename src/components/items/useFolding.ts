import { useCallback, useMemo, useState } from 'react';

import type { Section } from '../../domain/listings/sections';
import { setDeviceNote, useDeviceNotes } from '../../store/deviceNotes';

type Folds = Readonly<Record<string, boolean>>;

/**
 * Which sections are folded. The user's own choices are kept on the device if `remembered`. A section also unfolds
 * for the spotlight, but only for this visit.
 */
export function useFolding(sections: readonly Section[], lit: ReadonlySet<string>, remembered: boolean) {
  const kept = useDeviceNotes((notes) => (remembered ? notes.folded : undefined));
  const [thisVisit, setThisVisit] = useState<Folds>({});

  const litId = useMemo(
    () =>
      lit.size > 0
        ? sections.find(({ id, items }) => lit.has(id) || items.some((item) => lit.has(item.id)))?.id
        : undefined,
    [sections, lit],
  );
  const [revealedId, setRevealedId] = useState<string>();
  if (litId !== revealedId) {
    setRevealedId(litId);
    if (litId) setThisVisit({ ...thisVisit, [litId]: false });
  }

  const isFolded = useCallback(
    ({ id, title, startsFolded = false }: Section) =>
      title !== undefined && (thisVisit[id] ?? kept?.[id] ?? startsFolded),
    [thisVisit, kept],
  );
  function fold({ id }: Section, folded: boolean) {
    setThisVisit({ ...thisVisit, [id]: folded });
    if (remembered) setDeviceNote('folded', { ...kept, [id]: folded });
  }
  return { isFolded, fold };
}
