import { useMemo, useState } from 'react';

import { useLeaveGuard } from '../../../components/layout/useLeaveGuard';
import {
  BLANK_LIST_FORM,
  itemsToAdd,
  type ListForm,
  listToSave,
  type PreviewItem,
  previewList,
  problemOf,
} from '../../../domain/lists/preview';
import type { Snapshot } from '../../../domain/records/snapshot';
import type { Place } from '../../../domain/rules/items';
import { useForm } from '../../../hooks/useForm';
import { useVocabulary } from '../../../hooks/useVocabulary';
import { addList } from '../../../store/actions/lists';
import { leaveUncategorized } from '../../../store/deviceNotes';
import { currentHome, type Outcome, useHome } from '../../../store/home';
import { keepCorrectionsOf } from '../../../store/listCorrections';
import { spotlight } from '../../../store/spotlight';
import { useTextToRead } from './useTextToRead';

/** Points the new items out, and notes those for which the user chose no category. They are the last in the home. */
function followUp(added: readonly PreviewItem[]): void {
  const { items } = currentHome();
  const ids = items.slice(items.length - added.length).map(({ id }) => id);
  spotlight(ids);
  leaveUncategorized(ids.filter((_, at) => added[at]?.fields.categoryId === null));
}

export function useListForm(chosenPlace: Place | undefined) {
  useVocabulary();
  const form = useForm<ListForm>({ ...BLANK_LIST_FORM, ...chosenPlace }, { draftName: 'list', chosen: chosenPlace });
  const leave = useLeaveGuard(form);

  // The list shows in the home before it is written, and would be marked as already there meanwhile.
  const [homeBeforeSave, setHomeBeforeSave] = useState<Snapshot>();
  const home = useHome((snapshot) => homeBeforeSave ?? snapshot);

  const { textToRead: text, correctionsFor, ...textEditing } = useTextToRead(form.values, form.change);
  const { spaceId, containerId, spaceName, roles, categoryIds, addedAgain, meanings, placeRoles } = form.values;
  const preview = useMemo(
    () =>
      previewList(home, {
        text,
        spaceId,
        containerId,
        spaceName,
        roles,
        categoryIds,
        addedAgain,
        meanings,
        placeRoles,
      }),
    [home, text, spaceId, containerId, spaceName, roles, categoryIds, addedAgain, meanings, placeRoles],
  );

  async function saveList(values: ListForm): Promise<Outcome> {
    const asTyped = values.text === text ? values : { ...values, ...correctionsFor(values.text) };
    const latest = asTyped === values ? preview : previewList(home, asTyped);
    const problem = problemOf(latest);
    if (problem) return { ok: false, errors: { text: problem } };
    const list = listToSave(latest);
    setHomeBeforeSave(home);
    const outcome = await addList(list);
    if (outcome.ok) {
      followUp(itemsToAdd(latest));
      keepCorrectionsOf(asTyped);
    } else setHomeBeforeSave(undefined);
    return outcome;
  }

  return {
    preview,
    values: form.values,
    change: form.change,
    ...textEditing,
    error: form.errors.text ?? preview.refusal,
    save: () => form.submit(({ to }) => saveList(to), leave),
  };
}

export type ListEditor = ReturnType<typeof useListForm>;
