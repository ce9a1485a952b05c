import { type Identified, updateRecords } from './recordLists';

export const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

export const nextOrder = (list: readonly { order: number }[]) =>
  list.reduce((next, { order }) => Math.max(next, order + 1), 0);

export function inOrderOfIds<T extends Identified & { order: number }>(list: readonly T[], ids: readonly string[]) {
  const orders = new Map(ids.map((id, order) => [id, order]));
  return updateRecords(list, ({ id }) => orders.has(id) && ({ order: orders.get(id) } as Partial<T>));
}

/** The ids in order, with one moved a step earlier (-1) or later (1). */
export function idsWithOneShifted(list: readonly Identified[], id: string, step: -1 | 1): string[] {
  const ids = list.map((record) => record.id);
  const from = ids.indexOf(id);
  ids.splice(Math.max(0, from + step), 0, ...ids.splice(from, 1));
  return ids;
}
