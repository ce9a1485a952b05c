import { CHECKLIST_TEMPLATES } from '../../content/checklistTemplates';
import type { Snapshot } from '../records/snapshot';
import { nameKey } from '../text/plainText';
import { findBuiltIn } from './categories';
import { ownChecklists, tasksOf } from './checklists';
import { tasksOfPlan } from './plans';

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

/** The template whose tasks a plan has most of. */
export function templateOfPlan(home: Snapshot, planId: string): Template | undefined {
  const present = new Set(tasksOfPlan(home, planId).map(({ text }) => nameKey(text)));
  return templatesOf(home).find(
    ({ tasks }) => tasks.filter((text) => present.has(nameKey(text))).length > tasks.length / 2,
  );
}

/** A template fills in only what the user has not chosen, which a form leaves undefined. */
export const fillFromTemplate = (
  template: Template | undefined,
  name: string | undefined,
  categoryId: string | null | undefined,
) => ({
  name: name ?? template?.name ?? '',
  categoryId: categoryId === undefined ? (template?.categoryId ?? null) : categoryId,
});
