import { nextDay, shortDay } from '../../domain/dates';
import { remove } from '../../domain/links';
import * as plans from '../../domain/plans';
import type { Plan } from '../../domain/records';
import type { Edit } from '../../domain/snapshot';
import { quoted } from '../../domain/text';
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
  commit(remove('plans', [plan.id]), { done: `Deleted ${quoted(plan.title)}`, undoable: true });
