import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import type { Plan } from '../../domain/records/schemas';
import * as plans from '../../domain/rules/plans';
import { nextDay, shortDay } from '../../domain/text/dates';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const savePlan = (id: string, edit: Edit<plans.PlanFields>, newTasks: readonly string[]) =>
  commit(plans.savePlan(id, edit, newTasks), { done: `Saved ${quoted(edit.to.title.trim())}`, form: true });

export const addPlanTask = (planId: string, text: string) => commit(plans.addPlanTasks(planId, [text]), { form: true });

export const markPlanDone = ({ id, date, repeat }: Plan) =>
  commit(plans.markPlanDone(id), {
    done: repeat === 'none' ? 'Plan finished' : `Plan finished. The next one is on ${shortDay(nextDay(date, repeat))}.`,
    undoable: true,
  });

export const deletePlan = (plan: Plan) =>
  commit(deleteRecords('plans', [plan.id]), { done: `Deleted ${quoted(plan.title)}`, undoable: true });
