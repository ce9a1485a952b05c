import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Chip, ChipRow } from '../../../components/kit/Chip';
import { byOrder } from '../../../domain/records/ordering';
import { findById } from '../../../domain/records/recordLists';
import type { Item } from '../../../domain/records/schemas';
import { itemsBySpace, spacesInOrder } from '../../../domain/rules/placeGroups';
import type { SearchTerms } from '../../../domain/rules/quickSearches';
import { removeQuickSearch } from '../../../store/actions/quickSearches';
import { useHome } from '../../../store/home';
import { colors } from '../../../theme/colors';

export function QuickSearchChips({
  activeId,
  onRun,
}: {
  activeId: string | undefined;
  onRun(terms: SearchTerms): void;
}) {
  const searches = useHome((home) => home.quickSearches);
  const spaces = useHome((home) => home.spaces);
  return [...searches]
    .sort(byOrder)
    .map((search) => (
      <Chip
        key={search.id}
        label={search.query}
        suffix={findById(spaces, search.spaceId)?.name}
        icon="star"
        iconColor={colors.accentText}
        selected={search.id === activeId}
        onPress={() => onRun(search)}
        onRemove={() => removeQuickSearch(search)}
      />
    ));
}

/** It fits beside "All spaces" on the narrowest phone. */
const WIDEST_SPACE_CHIP = 180;

interface Props {
  query: string;
  /** What was found in the whole home. */
  found: readonly Item[];
  spaceId: string | null;
  onChoose(spaceId: string | null): void;
}

/** The spaces that have results. The chosen one comes first, and the row goes back to its start to show it. */
export function SpaceChips({ query, found, spaceId, onChoose }: Props) {
  const row = useRef<ScrollView>(null);
  useEffect(() => row.current?.scrollTo({ x: 0, animated: false }), [query, spaceId]);
  const spaces = useHome((home) => spacesInOrder(home.spaces))
    .map(({ id, name }) => ({ id, name, count: itemsBySpace(found).get(id)?.length ?? 0 }))
    .filter(({ id, count }) => count > 0 || id === spaceId)
    .sort((a, b) => Number(b.id === spaceId) - Number(a.id === spaceId));
  return (
    <ChipRow ref={row} inset>
      <Chip label="All spaces" count={found.length} selected={spaceId === null} onPress={() => onChoose(null)} />
      {spaces.map(({ id, name, count }) => (
        <Chip
          key={id}
          label={name}
          count={count}
          maxWidth={WIDEST_SPACE_CHIP}
          selected={id === spaceId}
          onPress={() => onChoose(id === spaceId ? null : id)}
        />
      ))}
    </ChipRow>
  );
}
