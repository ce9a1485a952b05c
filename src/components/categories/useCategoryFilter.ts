import { useMemo, useState } from 'react';

import type { Item } from '../../domain/records/schemas';
import { countByCategory, inCategory } from '../../domain/rules/categories';
import { useHome } from '../../store/home';

/** The categories in use among some items, and those items narrowed to the chosen one. */
export function useCategoryFilter(items: readonly Item[], initialId?: string) {
  const categories = useHome((home) => home.categories);
  const [chosenId, choose] = useState(initialId ?? null);
  const inUse = useMemo(() => countByCategory(categories, items).filter(({ count }) => count > 0), [categories, items]);
  const chosen = inUse.find(({ category }) => category.id === chosenId)?.category;
  // A choice that shows nothing is dropped, or it would come on by itself with the first item of its category.
  if (chosenId && !chosen) choose(null);
  const shown = useMemo(
    () => (chosen ? items.filter(inCategory(categories, chosen.id)) : items),
    [categories, chosen, items],
  );
  return { inUse, chosen, shown, choose };
}
