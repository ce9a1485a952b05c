import { memoizeByObject } from '../memoize';
import { applyEdit, type Edit } from '../records/formEdits';
import { byOrder, inOrderOfIds, nextOrder } from '../records/ordering';
import { prepareRecord, putRecord } from '../records/putRecord';
import { groupBy, updateRecords } from '../records/recordLists';
import type { Checklist, Task } from '../records/schemas';
import { type Change, requireRecord, type Snapshot } from '../records/snapshot';
import { byName } from '../text/plainText';

export type ChecklistFields = Pick<Checklist, 'name' | 'categoryId'>;

const NO_TASKS: readonly Task[] = [];

const tasksByList = memoizeByObject((tasks: readonly Task[]) =>
  groupBy([...tasks].sort(byOrder), ({ checklistId }) => checklistId),
);

export const tasksOf = (tasks: readonly Task[], checklistId: string | undefined): readonly Task[] =>
  tasksByList(tasks).get(checklistId ?? '') ?? NO_TASKS;

/** The checklists that belong to no plan, by name. */
export const ownChecklists = (home: Snapshot) => home.checklists.filter(({ planId }) => planId === null).sort(byName);

export function checklistsByCategory(home: Snapshot) {
  const groups = groupBy(ownChecklists(home), ({ categoryId }) => categoryId);
  return [...home.categories, null].flatMap((category) => {
    const lists = groups.get(category?.id ?? null);
    return lists ? [{ category, lists }] : [];
  });
}

export interface Progress {
  done: number;
  total: number;
}

export const progressOf = (tasks: readonly Task[]): Progress => ({
  done: tasks.filter(({ done }) => done).length,
  total: tasks.length,
});

export const percentOf = ({ done, total }: Progress): number => Math.floor((done * 100) / total);

export const addTasks =
  (checklistId: string, texts: readonly string[]): Change =>
  (home, { newId }) => {
    if (texts.length === 0) return home;
    const first = nextOrder(tasksOf(home.checklistItems, checklistId));
    const added = texts.map((text, index) =>
      prepareRecord(home, 'checklistItems', { id: newId(), checklistId, text, done: false, order: first + index }),
    );
    return { ...home, checklistItems: [...home.checklistItems, ...added] };
  };

export const saveChecklist =
  (id: string, edit: Edit<ChecklistFields>, newTasks: readonly string[]): Change =>
  (home, context) => {
    const { stored, fields } = applyEdit(home, 'checklists', id, edit);
    const list = { id, planId: null, ...stored, ...fields };
    return addTasks(id, newTasks)(putRecord(home, 'checklists', list), context);
  };

export const updateTask =
  (id: string, fields: Partial<Pick<Task, 'text' | 'done'>>): Change =>
  (home) =>
    putRecord(home, 'checklistItems', { ...requireRecord(home, 'checklistItems', id), ...fields });

export const reorderTasks =
  (ids: readonly string[]): Change =>
  (home) => ({ ...home, checklistItems: inOrderOfIds(home.checklistItems, ids) });

export const resetChecklist =
  (id: string): Change =>
  (home) => ({
    ...home,
    checklistItems: updateRecords(home.checklistItems, ({ checklistId }) => checklistId === id && { done: false }),
  });
