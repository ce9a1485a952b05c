import { byId } from '../records/recordLists';
import type { Container, Item } from '../records/schemas';
import { type Change, inTurn, type Snapshot } from '../records/snapshot';
import { moveContainer, namesakeIn } from './containers';
import { type Place, updateItems } from './items';
import { mergeItems, type Move } from './moves';

type Movable = Item | Container;

/** Where something would go back to, or why it can't. */
export type WayBack = { record: Movable } & ({ to: Place; obstacle?: never } | { to?: never; obstacle: string });

export const isItem = (record: Movable): record is Item => 'containerId' in record;

function wayBackOf(home: Snapshot, record: Movable): WayBack {
  if (!record.movedAt) return { record, obstacle: 'no earlier place is known' };
  // A container that an item came out of may have moved since. The item goes into it wherever it is.
  const container = isItem(record) ? byId(home.containers).get(record.previousContainerId ?? '') : undefined;
  const spaceId = container?.spaceId ?? record.previousSpaceId;
  if (!spaceId) return { record, obstacle: 'the earlier place is gone' };
  if (!isItem(record) && namesakeIn(home, record, spaceId))
    return { record, obstacle: 'a container of that name is there now' };
  return { record, to: { spaceId, containerId: container?.id ?? null } };
}

/** An item that has only ever moved inside its container goes back in it. */
function whatWasMoved({ containers }: Snapshot, record: Movable): Movable {
  const container = isItem(record) && !record.movedAt && byId(containers).get(record.containerId ?? '');
  return container && container.movedAt ? container : record;
}

export const waysBack = (home: Snapshot, records: readonly Movable[]): WayBack[] =>
  [...new Set(records.map((record) => whatWasMoved(home, record)))].map((record) => wayBackOf(home, record));

/** Putting back is a move like any other, so doing it again reverses it. */
export function putBack(ways: readonly WayBack[], addTo: Move['addTo'] = new Map()): Change {
  const itemPlaces = new Map(ways.flatMap(({ record, to }) => (to && isItem(record) ? [[record.id, to]] : [])));
  const containerMoves = ways.flatMap(({ record, to }) =>
    to && !isItem(record) ? moveContainer(record.id, to.spaceId, false) : [],
  );
  const merges = [...addTo].map(([id, twinId]) => mergeItems([twinId, id]));
  return inTurn([
    updateItems([...itemPlaces.keys()], ({ id }) => itemPlaces.get(id) ?? {}),
    ...containerMoves,
    ...merges,
  ]);
}
