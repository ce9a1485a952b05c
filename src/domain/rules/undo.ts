import { findFault, labelOf } from '../document/faults';
import { applyCascades } from '../records/links';
import { byId, updateRecords } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import type { Collection, Records } from '../records/schemas';
import { type Change, COLLECTIONS, type Snapshot } from '../records/snapshot';
import { quoted } from '../text/plainText';
import { withoutTwinSearches } from './quickSearches';

type AnyRecord = Records[Collection];
type Fields = Record<string, unknown>;

/** An item's space and container are one fact: if either has changed since, the later move stands. */
const PLACE = ['spaceId', 'containerId'];

function revertedFields(now: Fields, before: Fields, after: Fields): Fields {
  const untouchedSince = (key: string) => (PLACE.includes(key) ? PLACE : [key]).every((k) => now[k] === after[k]);
  return Object.fromEntries(Object.entries(before).filter(([key, was]) => was !== after[key] && untouchedSince(key)));
}

function revertList(now: readonly AnyRecord[], before: readonly AnyRecord[], after: readonly AnyRecord[]) {
  if (before === after) return now;
  if (now === after) return before;
  const notAdded = now.filter(({ id }) => byId(before).has(id) || !byId(after).has(id));
  const reverted = updateRecords(notAdded, (record) => {
    const [was, became] = [byId(before).get(record.id), byId(after).get(record.id)];
    return was && became && was !== became && (revertedFields(record, was, became) as Partial<AnyRecord>);
  });
  return [...reverted, ...before.filter(({ id }) => !byId(after).has(id) && !byId(now).has(id))];
}

/** Reverses the change that led from `before` to `after`, and keeps whatever was done since. */
export const revert =
  (before: Snapshot, after: Snapshot): Change =>
  (home) => {
    const lists = COLLECTIONS.map((name) => [name, revertList(home[name], before[name], after[name])]);
    const restored = Object.fromEntries(lists) as Snapshot;
    // A container may have moved in the meantime, or be moving back now. Its contents go where it goes.
    const items = updateRecords(restored.items, ({ containerId }) => {
      const container = byId(restored.containers).get(containerId ?? '');
      return container && { spaceId: container.spaceId };
    });
    if ([...items, ...restored.containers].some(({ spaceId }) => !byId(restored.spaces).has(spaceId))) {
      throw new Refusal('Can’t undo: the space has been deleted since.');
    }
    const result = withoutTwinSearches(applyCascades({ ...restored, items }));
    const fault = findFault(result);
    if (fault) {
      throw new Refusal(
        `Can’t bring back ${quoted(labelOf(result[fault.collection][fault.index]) ?? '')}. ${fault.cause}.`,
      );
    }
    return result;
  };
