import { memoizeByObject } from '../memoize';
import { applyEdit, type Edit } from '../records/formEdits';
import { LIMITS } from '../records/limits';
import { findById, groupBy, linkIfExists } from '../records/recordLists';
import type { Checklist, Plan } from '../records/schemas';
import { type Change, putRecord, requireRecord, type Snapshot } from '../records/snapshot';
import { nextDay } from '../text/dates';
import { cutTo } from '../text/plainText';
import { addTasks, tasksOf } from './checklists';

export type PlanFields = Omit<Plan, 'id' | 'status' | 'completedAt'>;

const listsByPlan = memoizeByObject(
  (lists: readonly Checklist[]) => new Map(lists.map((list) => [list.planId, list.id])),
);

export const tasksOfPlan = (home: Snapshot, planId: string) =>
  tasksOf(home.checklistItems, listsByPlan(home.checklists).get(planId));

export const isOverdue = (plan: Plan, today: string): boolean => plan.status === 'planned' && plan.date < today;

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** By date, then time. A plan without a time comes first on its day. */
const bySchedule = (a: Plan, b: Plan) => compare(a.date, b.date) || compare(a.time ?? '', b.time ?? '');

export const upcomingPlans = (plans: readonly Plan[]) =>
  plans.filter(({ status }) => status === 'planned').sort(bySchedule);

export const plansAfter = (plans: readonly Plan[], day: string) =>
  upcomingPlans(plans.filter(({ date }) => date > day));

export const plansByDay = memoizeByObject((plans: readonly Plan[]) =>
  groupBy([...plans].sort(bySchedule), ({ date }) => date),
);

export const donePlans = (plans: readonly Plan[]) =>
  plans
    .filter(({ status }) => status === 'done')
    .sort((a, b) => compare(b.completedAt ?? b.date, a.completedAt ?? a.date));

/** Adds tasks to a plan's one checklist, which takes the plan's title and category. */
export const addPlanTasks =
  (planId: string, texts: readonly string[]): Change =>
  (home, context) => {
    const { title, categoryId } = requireRecord(home, 'plans', planId);
    const id = listsByPlan(home.checklists).get(planId) ?? context.newId();
    const list = { id, name: cutTo(title, LIMITS.checklistName), categoryId, planId };
    return addTasks(id, texts)(putRecord(home, 'checklists', list), context);
  };

export const savePlan =
  (id: string, edit: Edit<PlanFields>, newTasks: readonly string[]): Change =>
  (home, context) => {
    const current = findById(home.plans, id);
    const fields = applyEdit(current, edit);
    const plan: Plan = {
      ...(current ?? { id, status: 'planned', completedAt: null }),
      ...fields,
      spaceId: linkIfExists(home.spaces, fields.spaceId),
      categoryId: linkIfExists(home.categories, fields.categoryId),
    };
    return addPlanTasks(id, newTasks)(putRecord(home, 'plans', plan), context);
  };

export const markPlanDone =
  (id: string): Change =>
  (home, context) => {
    const plan = requireRecord(home, 'plans', id);
    if (plan.status === 'done') return home;
    const done = putRecord(home, 'plans', { ...plan, status: 'done', completedAt: context.now });
    if (plan.repeat === 'none') return done;
    const next = { ...plan, id: context.newId(), date: nextDay(plan.date, plan.repeat), completedAt: null };
    const texts = tasksOfPlan(home, id).map(({ text }) => text);
    return addPlanTasks(next.id, texts)(putRecord(done, 'plans', next), context);
  };
