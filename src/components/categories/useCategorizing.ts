import { useMemo, useState } from 'react';

import { proposeCategories } from '../../domain/listings/kindGroups';
import { byId } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { freshColor } from '../../domain/rules/categories';
import { suggestCategory } from '../../domain/suggest/category';
import { useForm } from '../../hooks/useForm';
import { newId } from '../../services/ids';
import { saveCategory } from '../../store/actions/categories';
import { categorizeItems } from '../../store/actions/items';
import { leaveUncategorized, useDeviceNotes } from '../../store/deviceNotes';
import { currentHome, useHome } from '../../store/home';

type Choices = ReadonlyMap<string, string | null>;

const NOTHING_CHOSEN: { choices: Choices } = { choices: new Map() };

/** The categories that some items are about to get: the user's choices, None included, and suggestions for the rest. */
export function useCategorizing(items: readonly Item[], onDone: () => void) {
  const categories = useHome((home) => home.categories);
  const [suggested] = useState<Choices>(() => {
    const left = new Set(useDeviceNotes.getState().leftUncategorized);
    return new Map(
      items.map(({ id, name, containerId }) => [
        id,
        left.has(id) ? null : suggestCategory(currentHome(), name, containerId),
      ]),
    );
  });
  const { values, dirty, change, submit } = useForm(NOTHING_CHOSEN);
  const outcome = useMemo(() => new Map([...suggested, ...values.choices]), [suggested, values.choices]);
  const undecided = useMemo(
    () => items.filter(({ id }) => !suggested.get(id) && !values.choices.has(id)),
    [items, suggested, values.choices],
  );

  const choose = (some: readonly Item[], categoryId: string | null) =>
    change({ choices: new Map([...values.choices, ...some.map(({ id }) => [id, categoryId] as const)]) });

  async function chooseNewCategory(name: string, some: readonly Item[]) {
    const [id, fields] = [newId(), { name, color: freshColor(categories) }];
    if ((await saveCategory(id, { from: fields, to: fields })).ok) choose(some, id);
  }

  function finish(choices: Choices, toLeave: (item: Item) => boolean) {
    const given = new Map([...choices].filter(([, categoryId]) => categoryId));
    return submit(
      async () => (given.size > 0 ? categorizeItems(given) : { ok: true }),
      () => {
        leaveUncategorized(items.filter((item) => !given.has(item.id) && toLeave(item)).map(({ id }) => id));
        onDone();
      },
    );
  }

  return {
    dirty,
    count: [...outcome.values()].filter(Boolean).length,
    proposals: useMemo(() => proposeCategories(categories, undecided), [categories, undecided]),
    categoryOf: ({ id }: Item) => byId(categories).get(outcome.get(id) ?? ''),
    isChosen: ({ id }: Item) => values.choices.has(id),
    choose,
    chooseNewCategory,
    save: () => finish(outcome, ({ id }) => values.choices.has(id)),
    /** Takes no suggestion, but keeps what the user chose. */
    leave: () => finish(values.choices, () => true),
  };
}
