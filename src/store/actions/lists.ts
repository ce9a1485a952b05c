import { writeOutline } from '../../domain/lists/sharing/outline';
import type { Item } from '../../domain/records/schemas';
import * as lists from '../../domain/rules/lists';
import { counted } from '../../domain/text/plainText';
import { offerText } from '../../services/sharedText';
import { commit, currentHome } from '../home';
import { notify } from '../notices';

function describeAdded({ items, spaces, containers }: lists.NewList): string {
  const counts = Object.entries({ item: items.length, place: spaces.length + containers.length });
  const added = counts.flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : []));
  return added.length > 0 ? `Added ${added.join(' and ')}` : 'Nothing to add: it is all there already';
}

export const addList = (list: lists.NewList) =>
  commit(lists.addList(list), { done: describeAdded(list), undoable: true });

/** Hands out items as an outline under their places. `title` says what they are: "Winter box", "Kitchenware". */
export async function shareList(title: string, items: readonly Item[]): Promise<void> {
  if (items.length === 0) return notify('failure', 'There are no items to share yet.');
  try {
    const outcome = await offerText(title, writeOutline(currentHome(), title, items));
    if (outcome === 'copied') notify('success', 'List copied');
  } catch {
    notify('failure', 'Couldn’t share the list.');
  }
}

export const shareWholeHome = () => shareList('Whole home', currentHome().items);
