import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Plan } from '../../domain/records/schemas';
import * as plans from '../../domain/rules/plans';
import { shortDay } from '../../domain/text/dates';
import { quoted } from '../../domain/text/plainText';
import { commit, currentHome } from '../home';

export const savePlan = (id: string, edit: Edit<plans.PlanFields>, newTasks: readonly string[]) =>
  commit(plans.savePlan(id, edit, newTasks), {
    done: `Saved ${quoted(edit.to.title.trim())}`,
    undoable: edit.ofStoredRecord,
    form: true,
  });

export const addPlanTask = (planId: string, text: string) => commit(plans.addPlanTasks(planId, [text]), { form: true });

export function markPlanDone(plan: Plan) {
  const next = plans.nextPlanOf(currentHome(), plan)?.date ?? plans.nextDateOf(plan);
  return commit(plans.markPlanDone(plan.id), {
    done: next ? `Plan finished. The next one is on ${shortDay(next)}.` : 'Plan finished',
    undoable: true,
  });
}

export const reopenPlan = (plan: Plan) =>
  commit(plans.reopenPlan(plan.id), { done: `Reopened ${quoted(plan.title)}`, undoable: true });

export const deletePlan = (plan: Plan) =>
  commit(deleteRecords('plans', [plan.id]), { done: `Deleted ${quoted(plan.title)}`, undoable: true });
