import { useEffect, useMemo, useState } from 'react';

import { linkIfExists } from '../../../domain/records/recordLists';
import type { SearchTerms } from '../../../domain/rules/quickSearches';
import { narrowToSpace, search } from '../../../domain/search/search';
import { currentSearchIndex } from '../../../domain/search/searchIndex';
import { useVocabulary } from '../../../hooks/useVocabulary';
import { useHome } from '../../../store/home';

const PAUSE_MS = 200;

export function useSearch() {
  useVocabulary();
  const home = useHome((snapshot) => snapshot);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [chosenSpaceId, chooseSpace] = useState<string | null>(null);
  const spaceId = linkIfExists(home.spaces, chosenSpaceId);

  /** Searches now, with no pause. */
  function run(terms: SearchTerms) {
    setText(terms.query);
    setQuery(terms.query.trim());
    chooseSpace(terms.spaceId);
  }

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), PAUSE_MS);
    // The index is built during the pause, so that the results do not wait for it.
    if (text) currentSearchIndex(home);
    return () => clearTimeout(timer);
  }, [text, home]);

  const answer = useMemo(() => (query ? search(currentSearchIndex(home), query) : undefined), [home, query]);
  const shown = useMemo(() => answer && narrowToSpace(answer, spaceId), [answer, spaceId]);

  return {
    text,
    query,
    spaceId,
    answer,
    shown,
    run,
    chooseSpace,
    // The filter is not on show without a query, so it does not outlive one.
    type: (next: string) => (next === '' ? run({ query: '', spaceId: null }) : setText(next)),
  };
}
