import type { Item } from '../../domain/records/schemas';
import { placeName } from '../../domain/rules/items';
import type { Move } from '../../domain/rules/moves';
import { twinsOnArrival } from '../../domain/suggest/packing';
import { inProse, quoted } from '../../domain/text/plainText';
import { currentHome } from '../../store/home';
import { askYesOrNo } from '../sheets/dialogs';

/**
 * Takes items as they would be after a move, and asks only if some would arrive beside the same thing.
 * Gives the id to add each to, by its own id, or undefined if the move is called off.
 */
export async function askToAddTogether(moved: readonly Item[]): Promise<Move['addTo']> {
  const home = currentHome();
  const twins = twinsOnArrival(home.items, moved);
  const there = [
    ...new Set(twins.map(([, twin]) => `${quoted(twin.name)} ×${twin.quantity} in ${placeName(home, twin)}`)),
  ];
  const together =
    twins.length > 0 &&
    (await askYesOrNo({
      title: 'Add them together?',
      message: `You already have ${inProse(there)}. Adding together sums the quantities and keeps the memos.`,
      yes: 'Add together',
      no: 'Keep separate',
      safe: true,
    }));
  if (together === undefined) return undefined;
  return new Map(together ? twins.map(([item, twin]) => [item.id, twin.id]) : []);
}
