import { useState } from 'react';

import { findById } from '../domain/records/recordLists';
import type { Collection, Records } from '../domain/records/schemas';
import { useHome } from '../store/home';

/** The record that a form edits, as it is now. Once deleted it stays as last seen, so that the form keeps its text. */
export function useEditedRecord<C extends Collection>(collection: C, id: string | undefined): Records[C] | undefined {
  const stored = useHome((home) => findById<Records[C]>(home[collection], id));
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  return stored ?? lastSeen;
}
