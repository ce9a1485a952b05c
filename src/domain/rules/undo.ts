import { findFault, labelOf } from '../document/faults';
import { type AnyRecord, applyCascades, followTargets, LINKS, targetOf } from '../records/links';
import { byId, hasChangedFields, updateRecords } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import { type Change, COLLECTIONS, NOUNS, type Snapshot } from '../records/snapshot';
import { gainsTwin, UNIQUELY_NAMED } from '../records/uniqueNames';
import { quoted } from '../text/plainText';
import { withoutTwinSearches } from './quickSearches';

/** Where a record is and where it came from are one fact: if any of it has changed since, the later move stands. */
const PLACE_FIELDS = ['spaceId', 'containerId', 'movedAt', 'previousSpaceId', 'previousContainerId'];
const SIGNS_OF_A_MOVE = PLACE_FIELDS.slice(0, 3);

function revertedFields(now: AnyRecord, before: AnyRecord, after: AnyRecord): Partial<AnyRecord> {
  const isUntouchedSince = (field: string) =>
    (PLACE_FIELDS.includes(field) ? SIGNS_OF_A_MOVE : [field]).every((each) => now[each] === after[each]);
  const fields = Object.keys(after).filter((field) => before[field] !== after[field] && isUntouchedSince(field));
  return Object.fromEntries(fields.map((field) => [field, before[field]]));
}

/** The records added or edited since `after`, with everything that they link to, and the parts of all those. */
function laterWork(home: Snapshot, after: Snapshot): Set<AnyRecord> {
  const work = new Set<AnyRecord>();
  for (const name of COLLECTIONS) {
    for (const record of home[name]) {
      const earlier = byId<AnyRecord>(after[name]).get(record.id);
      if (record !== earlier && (!earlier || hasChangedFields(earlier, record))) work.add(record);
    }
  }
  for (const link of [...LINKS].reverse()) {
    for (const record of home[link.from]) {
      const target = work.has(record) && targetOf(home, link, record);
      if (target) work.add(target);
    }
  }
  for (const link of LINKS.filter(({ isPart }) => isPart)) {
    for (const record of home[link.from]) {
      const whole = targetOf(home, link, record);
      if (whole && work.has(whole)) work.add(record);
    }
  }
  return work;
}

type List = readonly AnyRecord[];

function revertList(now: List, before: List, after: List, mustStay: ReadonlySet<AnyRecord>): List {
  if (before === after) return now;
  const wasAdded = ({ id }: AnyRecord) => byId(after).has(id) && !byId(before).has(id);
  const staying = now.filter((record) => !wasAdded(record) || mustStay.has(record));
  if (now === after && !staying.some(wasAdded)) return before;
  const reverted = updateRecords(staying, (record) => {
    const [was, became] = [byId(before).get(record.id), byId(after).get(record.id)];
    return was && became && was !== became && revertedFields(record, was, became);
  });
  return [...reverted, ...before.filter(({ id }) => !byId(after).has(id) && !byId(now).has(id))];
}

/** A split or a merge passes quantity from one item to another, so reversing only half of it would change the total. */
function isTransferDisturbed(
  home: Snapshot,
  before: Snapshot,
  after: Snapshot,
  mustStay: ReadonlySet<AnyRecord>,
): boolean {
  const involved = after.items.filter(({ id, quantity }) => byId(before.items).get(id)?.quantity !== quantity);
  const deleted = before.items.filter(({ id }) => !byId(after.items).has(id));
  const isTransfer = involved.length + deleted.length > 1 && involved.some(({ id }) => byId(before.items).has(id));
  return (
    isTransfer &&
    involved.some(({ id, quantity }) => {
      const now = byId(home.items).get(id);
      return now?.quantity !== quantity || (!byId(before.items).has(id) && mustStay.has(now));
    })
  );
}

const cannotBringBack = (record: unknown, cause: string) =>
  new Refusal(`Can’t bring back ${quoted(labelOf(record) ?? '')}. ${cause}.`);

/** Reverses the change that led from `before` to `after`, and keeps whatever was done since. */
export const revert =
  (before: Snapshot, after: Snapshot): Change =>
  (home) => {
    const mustStay = laterWork(home, after);
    if (isTransferDisturbed(home, before, after, mustStay))
      throw new Refusal('Can’t undo: the items have been changed since.');
    const lists = COLLECTIONS.map((name) => [name, revertList(home[name], before[name], after[name], mustStay)]);
    const restored = followTargets(Object.fromEntries(lists) as Snapshot);
    const result = withoutTwinSearches(applyCascades(restored));
    if (result.items.length < restored.items.length || result.containers.length < restored.containers.length) {
      throw new Refusal('Can’t undo: the space has been deleted since.');
    }
    for (const name of UNIQUELY_NAMED) {
      const present = new Set<AnyRecord>(home[name]);
      const twin = result[name].find((record) => !present.has(record) && gainsTwin(result, name, record, before));
      if (twin) throw cannotBringBack(twin, `Another ${NOUNS[name]} has the same name`);
    }
    const fault = findFault(result);
    if (fault) throw cannotBringBack(result[fault.collection][fault.index], fault.cause);
    return result;
  };

/** Whether `home` still holds a record that the change from `before` to `after` added. */
export const holdsAddedRecords = (home: Snapshot, before: Snapshot, after: Snapshot): boolean =>
  COLLECTIONS.some((name) =>
    after[name].some(({ id }) => !byId<AnyRecord>(before[name]).has(id) && byId<AnyRecord>(home[name]).has(id)),
  );
