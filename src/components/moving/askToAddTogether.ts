import type { Item } from '../../domain/records/schemas';
import { type Place, placeName } from '../../domain/rules/items';
import { twinsOnArrival } from '../../domain/suggest/packing';
import { inProse, quoted } from '../../domain/text/plainText';
import { currentHome } from '../../store/home';
import { confirm } from '../sheets/dialogs';

/** Asks only if some of the items would arrive beside the same thing. Gives the id to add each to, by its own id. */
export async function askToAddTogether(arriving: readonly Item[], place: Place): Promise<Map<string, string>> {
  const home = currentHome();
  const twins = [...twinsOnArrival(home.items, arriving, place)];
  const there = [...new Set(twins.map(([, { name, quantity }]) => `${quoted(name)} ×${quantity}`))];
  const together =
    twins.length > 0 &&
    (await confirm({
      title: 'Add them together?',
      message: `${placeName(home, place)} already has ${inProse(there)}. Adding together sums the quantities and keeps the memos.`,
      yes: 'Add together',
      no: 'Keep separate',
      safe: true,
    }));
  return new Map(together ? twins.map(([item, twin]) => [item.id, twin.id]) : []);
}
