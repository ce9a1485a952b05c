import { showMenu } from '../../components/sheets/dialogs';
import { groupBy } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { placeName } from '../../domain/rules/items';
import { totalQuantity } from '../../domain/rules/moves';
import { formatNumber, inProse, quoted } from '../../domain/text/plainText';
import { mergeItems } from '../../store/actions/items';
import { currentHome } from '../../store/home';

/** Asks in which of their places several records of the same thing should become one. */
export function askToGather(same: readonly Item[]): void {
  const byPlace = groupBy(same, (item) => placeName(currentHome(), item));
  showMenu(
    `Gather ${quoted(same[0]?.name ?? '')} in`,
    [...byPlace].map(([title, there]) => ({
      title,
      icon: 'map-marker-outline',
      run: () => mergeItems([...new Set([...there, ...same])].map(({ id }) => id)),
    })),
    `${inProse(
      same.map(({ name, quantity }) => `${name} ×${quantity}`),
      8,
    )} merge into one item of ${formatNumber(totalQuantity(same))}, with their memos kept.`,
  );
}
