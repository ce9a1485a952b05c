import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Checklist, Task } from '../../domain/records/schemas';
import * as checklists from '../../domain/rules/checklists';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const saveChecklist = (id: string, edit: Edit<checklists.ChecklistFields>, newTasks: readonly string[]) =>
  commit(checklists.saveChecklist(id, edit, newTasks), { form: true });

export const deleteChecklist = (list: Checklist) =>
  commit(deleteRecords('checklists', [list.id]), { done: `Deleted ${quoted(list.name)}`, undoable: true });

export const resetChecklist = (id: string) =>
  commit(checklists.resetChecklist(id), { done: 'Unticked every task', undoable: true });

export const addTask = (checklistId: string, text: string) =>
  commit(checklists.addTasks(checklistId, [text]), { form: true });

export const tickTask = (id: string, done: boolean) => commit(checklists.updateTask(id, { done }));

export const renameTask = (id: string, text: string) => commit(checklists.updateTask(id, { text }), { form: true });

export const reorderTasks = (ids: readonly string[]) => commit(checklists.reorderTasks(ids));

export const deleteTask = (task: Task) =>
  commit(deleteRecords('checklistItems', [task.id]), { done: `Deleted ${quoted(task.text)}`, undoable: true });
