import { useEffect, useRef, useState } from 'react';

import { findById } from '../../../domain/records/recordLists';
import { isSeasonal } from '../../../domain/rules/categories';
import { categoryChoice, type ItemFields, type Place, readQuantity } from '../../../domain/rules/items';
import { suggestCategory } from '../../../domain/suggest/category';
import { useForm } from '../../../hooks/useForm';
import { saveItem } from '../../../store/actions/items';
import { currentHome, useHome } from '../../../store/home';
import { spotlight } from '../../../store/spotlight';

/** An undefined category or flag has not been touched, and follows the suggestion. */
type Values = Place &
  Pick<ItemFields, 'name' | 'memo'> &
  Partial<Pick<ItemFields, 'categoryId' | 'seasonal'>> & { quantity: string };

const blank = ({ spaceId, containerId }: Place): Values => ({
  name: '',
  spaceId,
  containerId,
  categoryId: undefined,
  quantity: '1',
  memo: '',
  seasonal: undefined,
});

export function useItemForm(params: { itemId: string } | Place) {
  const home = useHome((snapshot) => snapshot);
  const [item] = useState(() => ('itemId' in params ? findById(currentHome().items, params.itemId) : undefined));
  const place = 'itemId' in params ? { spaceId: '', containerId: null } : params;
  const form = useForm<Values>(item ? { ...item, quantity: String(item.quantity) } : blank(place), item?.id);

  function resolve({ name, spaceId, containerId, memo, ...values }: Values): ItemFields {
    const categoryId = values.categoryId === undefined ? suggestCategory(home, name, containerId) : values.categoryId;
    const seasonal = values.seasonal ?? isSeasonal(home.categories, categoryId);
    return { name, spaceId, containerId, categoryId, quantity: readQuantity(values.quantity), memo, seasonal };
  }
  const fields = resolve(form.values);

  // The first suggestion reads every name in the home. That is done while the keyboard rises, not on the first key.
  useEffect(() => {
    const timer = item ? undefined : setTimeout(() => suggestCategory(currentHome(), 'warm up', null), 100);
    return () => clearTimeout(timer);
  }, [item]);

  const lastSaved = useRef<string | null>(null);
  useEffect(() => () => void (lastSaved.current && spotlight([lastSaved.current])), []);

  const save = (onSaved: () => void) =>
    form.submit(
      ({ from, to }) => saveItem(form.id, { from: resolve(from), to: resolve(to) }),
      () => {
        lastSaved.current = form.id;
        onSaved();
      },
    );

  return {
    ...form,
    item,
    fields,
    suggested: form.values.categoryId === undefined && fields.categoryId !== null,
    chooseCategory: (id: string | null) => form.change(categoryChoice(home.categories, id)),
    save,
    saveAndAddAnother: () => save(() => form.restart(blank(form.values), 'name')),
  };
}
