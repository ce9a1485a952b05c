import { useCallback, useState } from 'react';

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

  const [revealed, setRevealed] = useState<ReadonlySet<string>>();
  if (lit.size > 0 && lit !== revealed) {
    const litSections = sections.filter(({ id, items }) => lit.has(id) || items.some((item) => lit.has(item.id)));
    if (litSections.length > 0) {
      setRevealed(lit);
      setThisVisit({ ...thisVisit, ...Object.fromEntries(litSections.map(({ id }) => [id, false])) });
    }
  }

  const isFolded = useCallback(
    ({ id, title, startsFolded = false }: Section) =>
      title !== undefined && (thisVisit[id] ?? kept?.[id] ?? startsFolded),
    [thisVisit, kept],
  );
  const fold = useCallback(
    (id: string, folded: boolean) => {
      setThisVisit((folds) => ({ ...folds, [id]: folded }));
      if (remembered) setDeviceNote('folded', { ...useDeviceNotes.getState().folded, [id]: folded });
    },
    [remembered],
  );
  return { isFolded, fold };
}
