import { useEffect, useRef, useState } from 'react';

import { askToAddTogether } from '../../../components/moving/askToAddTogether';
import {
  blankFormValues,
  fieldsOfForm,
  formValuesOf,
  type ItemFormValues,
  type NewItemStart,
} from '../../../domain/forms/itemForm';
import { type Edit, mapEdit } from '../../../domain/records/formEdits';
import { flagChoice, placeLastUsed } from '../../../domain/rules/items';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useForm } from '../../../hooks/useForm';
import { useVocabulary } from '../../../hooks/useVocabulary';
import type { Routes } from '../../../navigation/routes';
import { newId } from '../../../services/ids';
import { saveItem } from '../../../store/actions/items';
import { leaveUncategorized } from '../../../store/deviceNotes';
import { useHome } from '../../../store/home';
import { spotlight } from '../../../store/spotlight';

/** Scrolling a long list to the saved row takes a moment, which "Saved" should not wait for. */
const TOAST_FIRST_MS = 120;

export function useItemForm({ itemId: recordId, ...chosen }: Routes['ItemForm']) {
  const home = useHome((snapshot) => snapshot);
  const item = useEditedRecord('items', recordId);
  const [start, setStart] = useState<NewItemStart>(() => ({ ...placeLastUsed(home), ...chosen }));
  const form = useForm(item ? formValuesOf(item) : blankFormValues(start), { recordId, draftName: 'item', chosen });
  const fieldsOf = (values: ItemFormValues) => fieldsOfForm(home, values, item);
  const fields = fieldsOf(form.values);

  useVocabulary();

  const lastSaved = useRef<string | null>(null);
  useEffect(() => {
    const showSaved = () => lastSaved.current && spotlight([lastSaved.current]);
    return () => void setTimeout(showSaved, TOAST_FIRST_MS);
  }, []);

  async function store(id: string, edit: Edit<ItemFormValues>) {
    const fieldsEdit = mapEdit(edit, fieldsOf);
    const addTo = await askToAddTogether(item ? [{ ...item, ...fieldsEdit.to }] : []);
    if (!addTo) return { ok: false };
    const outcome = await saveItem(id, fieldsEdit, addTo.get(id));
    if (!outcome.ok) return outcome;
    lastSaved.current = addTo.get(id) ?? id;
    if (edit.to.categoryId === null && edit.from.categoryId !== null) leaveUncategorized([id]);
    return outcome;
  }

  function saveAndAddAnother() {
    setStart({ ...start, spaceId: fields.spaceId, containerId: fields.containerId });
    return form.submitAndRestart((edit) => store(newId(), edit), 'name');
  }

  return {
    ...form,
    item,
    fields,
    suggested: form.values.categoryId === undefined && fields.categoryId !== null,
    setSeasonal: (seasonal: boolean) => form.change(flagChoice(home.categories, fields.categoryId, seasonal)),
    // The empty form that follows "Save and add another" has nothing left to save.
    save: (onSaved: () => void) =>
      lastSaved.current && !(fields.name + fields.memo).trim()
        ? onSaved()
        : form.submit((edit) => store(form.id, edit), onSaved),
    saveAndAddAnother,
  };
}
