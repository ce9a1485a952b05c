import type { Edit } from '../records/formEdits';
import { findById } from '../records/recordLists';
import type { PlanFields } from '../rules/plans';
import { fillFromTemplate, type Template } from '../rules/templates';

/** An undefined title or category has not been chosen, and follows the template. */
export type PlanFormValues = Omit<PlanFields, 'title' | 'categoryId'> &
  Partial<Pick<PlanFields, 'title' | 'categoryId'>> & { templateId?: string | null };

/** What a new plan's form opens with. */
export type PlanStart = Partial<PlanFormValues>;

export const blankPlanValues = (today: string, start: PlanStart | undefined): PlanFormValues => ({
  date: today,
  time: null,
  repeat: 'none',
  spaceId: null,
  note: '',
  ...start,
});

export function fieldsOfPlanForm(values: PlanFormValues, templates: readonly Template[]): PlanFields {
  const { name, categoryId } = fillFromTemplate(
    findById(templates, values.templateId),
    values.title,
    values.categoryId,
  );
  return { ...values, title: name, categoryId };
}

/** The template that a stored plan opened with adds nothing, or its deleted and renamed tasks would come back. */
export function tasksToAdd({ from, to, ofStoredRecord }: Edit<PlanFormValues>, templates: readonly Template[]) {
  const isNewlyChosen = !ofStoredRecord || from.templateId !== to.templateId;
  return (isNewlyChosen && findById(templates, to.templateId)?.tasks) || [];
}
