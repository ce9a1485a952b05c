import { useEffect, useRef, useState } from 'react';

import { blankFormValues, fieldsOfForm, formValuesOf, type ItemFormValues } from '../../../domain/forms/itemForm';
import type { Edit } from '../../../domain/records/formEdits';
import { flagChoice, type Place } from '../../../domain/rules/items';
import { suggestCategory } from '../../../domain/suggest/category';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../services/ids';
import { saveItem } from '../../../store/actions/items';
import { currentHome, useHome } from '../../../store/home';
import { spotlight } from '../../../store/spotlight';

export function useItemForm(params: { itemId: string } | Place) {
  const home = useHome((snapshot) => snapshot);
  const recordId = 'itemId' in params ? params.itemId : undefined;
  const item = useEditedRecord('items', recordId);
  const [place, setPlace] = useState('itemId' in params ? { spaceId: '', containerId: null } : params);
  const form = useForm(item ? formValuesOf(item) : blankFormValues(place), { recordId, draftName: 'item' });
  const fieldsOf = (values: ItemFormValues) => fieldsOfForm(home, values, item);
  const fields = fieldsOf(form.values);

  // The first suggestion reads every name in the home. That is done while the keyboard rises, not on the first key.
  useEffect(() => {
    const timer = recordId ? undefined : setTimeout(() => suggestCategory(currentHome(), 'warm up', null), 100);
    return () => clearTimeout(timer);
  }, [recordId]);

  const lastSaved = useRef<string | null>(null);
  useEffect(() => () => void (lastSaved.current && spotlight([lastSaved.current])), []);

  async function store(id: string, edit: Edit<ItemFormValues>) {
    const outcome = await saveItem(id, { ...edit, from: fieldsOf(edit.from), to: fieldsOf(edit.to) });
    if (outcome.ok) lastSaved.current = id;
    return outcome;
  }

  function saveAndAddAnother() {
    setPlace({ ...place, spaceId: fields.spaceId, containerId: fields.containerId });
    return form.submitAndRestart((edit) => store(newId(), edit), 'name');
  }

  return {
    ...form,
    item,
    fields,
    suggested: form.values.categoryId === undefined && fields.categoryId !== null,
    setSeasonal: (seasonal: boolean) => form.change(flagChoice(home.categories, fields.categoryId, seasonal)),
    save: (onSaved: () => void) => form.submit((edit) => store(form.id, edit), onSaved),
    saveAndAddAnother,
  };
}
