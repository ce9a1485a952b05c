import { memoizeByObject } from '../memoize';
import { derivedId } from '../records/derivedId';
import { applyEdit, type Edit } from '../records/formEdits';
import { LIMITS } from '../records/limits';
import { putRecord } from '../records/putRecord';
import { byId, groupBy, hasChangedFields } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import { type Checklist, type Plan, validateRecord } from '../records/schemas';
import { type Change, requireRecord, type Snapshot } from '../records/snapshot';
import { nextDay } from '../text/dates';
import { cutTo, nameKey } from '../text/plainText';
import { addTasks, tasksOf } from './checklists';

export type PlanFields = Omit<Plan, 'id' | 'status' | 'completedAt'>;

const listsByPlan = memoizeByObject(
  (lists: readonly Checklist[]) => new Map(lists.map((list) => [list.planId, list.id])),
);

export const checklistIdOfPlan = (home: Snapshot, planId: string) => listsByPlan(home.checklists).get(planId);

export const tasksOfPlan = (home: Snapshot, planId: string) =>
  tasksOf(home.checklistItems, checklistIdOfPlan(home, planId));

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
    const storedId = checklistIdOfPlan(home, planId);
    if (!storedId && texts.length === 0) return home;
    const id = storedId ?? context.newId();
    const list = { id, name: cutTo(title, LIMITS.checklistName), categoryId, planId };
    return addTasks(id, texts)(putRecord(home, 'checklists', list), context);
  };

export const savePlan =
  (id: string, edit: Edit<PlanFields>, newTasks: readonly string[]): Change =>
  (home, context) => {
    const { stored, fields } = applyEdit(home, 'plans', id, edit);
    const plan: Plan = { id, status: 'planned', completedAt: null, ...stored, ...fields };
    const present = new Set(tasksOfPlan(home, id).map(({ text }) => nameKey(text)));
    const missing = newTasks.filter((text) => !present.has(nameKey(text)));
    return addPlanTasks(id, missing)(putRecord(home, 'plans', plan), context);
  };

/** When a plan repeats next, if it does and the year still has four digits. */
export function nextDateOf({ date, repeat }: Plan): string | undefined {
  const next = repeat === 'none' ? undefined : nextDay(date, repeat);
  return next?.length === 'YYYY-MM-DD'.length ? next : undefined;
}

/** It follows from the plan's own id, so the next plan is known again however it has been edited. */
const idOfPlanAfter = (id: string) => derivedId(`plan after ${id}`);

/** A year of weekly plans. */
const MOST_DELETED_IN_A_ROW = 53;

/** The first that is left of the plans that came after one. */
function successorOf(plans: readonly Plan[], id: string, deleted = 0): Plan | undefined {
  const nextId = idOfPlanAfter(id);
  return (
    byId(plans).get(nextId) ?? (deleted < MOST_DELETED_IN_A_ROW ? successorOf(plans, nextId, deleted + 1) : undefined)
  );
}

/** What an earlier Mark done made of a plan. Version 1.0 gave it a random id, so it is also known by its fields. */
export function nextPlanOf({ plans }: Snapshot, plan: Plan): Plan | undefined {
  const { title, repeat, spaceId, time } = plan;
  const fields = { date: nextDateOf(plan), title, repeat, spaceId, time };
  return successorOf(plans, plan.id) ?? plans.find((other) => !hasChangedFields(other, fields));
}

/** Adds the plan that follows a repeating one, with its tasks unticked, unless an earlier Mark done has made it. */
const addNextPlan =
  (plan: Plan): Change =>
  (home, { newId }) => {
    const date = nextDateOf(plan);
    if (!date) {
      throw new Refusal('This plan can’t repeat past the year 9999. Set Repeat to None to finish it.');
    }
    if (nextPlanOf(home, plan)) return home;
    const id = idOfPlanAfter(plan.id);
    const list = {
      id: newId(),
      name: cutTo(plan.title, LIMITS.checklistName).trim(),
      categoryId: plan.categoryId,
      planId: id,
    };
    const tasks = tasksOfPlan(home, plan.id).map((task) => ({
      ...task,
      id: newId(),
      checklistId: list.id,
      done: false,
    }));
    return {
      ...home,
      plans: [...home.plans, { ...plan, id, date, completedAt: null }],
      checklists: [...home.checklists, validateRecord('checklists', list)],
      checklistItems: [...home.checklistItems, ...tasks],
    };
  };

export const markPlanDone =
  (id: string): Change =>
  (home, context) => {
    const plan = requireRecord(home, 'plans', id);
    if (plan.status === 'done') return home;
    const done = putRecord(home, 'plans', { ...plan, status: 'done', completedAt: context.now });
    return plan.repeat === 'none' ? done : addNextPlan(plan)(done, context);
  };

export const reopenPlan =
  (id: string): Change =>
  (home) =>
    putRecord(home, 'plans', { ...requireRecord(home, 'plans', id), status: 'planned', completedAt: null });
