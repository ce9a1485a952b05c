import type { Item } from '../../records/schemas';
import type { Snapshot } from '../../records/snapshot';
import { groupByPlace, type PlaceGroup, spacesInOrder } from '../../rules/placeGroups';

/** The places that hold any of these items, in the order in which the app shows them. */
export const filledPlacesOf = (home: Snapshot, items: readonly Item[]): PlaceGroup[] =>
  groupByPlace(spacesInOrder(home.spaces), home.containers, items).filter((group) => group.items.length > 0);
