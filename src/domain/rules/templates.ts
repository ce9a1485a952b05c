import { CHECKLIST_TEMPLATES } from '../../content/checklistTemplates';
import type { Snapshot } from '../records/snapshot';
import { findBuiltIn } from './categories';
import { ownChecklists, tasksOf } from './checklists';

export interface Template {
  id: string;
  name: string;
  own: boolean;
  categoryId: string | null;
  tasks: readonly string[];
}

/** The user's checklists that belong to no plan, then the bundled ones. */
export function templatesOf(home: Snapshot): Template[] {
  const own = ownChecklists(home).map(({ id, name, categoryId }) => ({
    id,
    name,
    own: true,
    categoryId,
    tasks: tasksOf(home.checklistItems, id).map(({ text }) => text),
  }));
  const bundled = CHECKLIST_TEMPLATES.map(({ name, category, tasks }) => ({
    id: name,
    own: false,
    name,
    categoryId: (category && findBuiltIn(home.categories, category)?.id) ?? null,
    tasks,
  }));
  return [...own, ...bundled];
}
