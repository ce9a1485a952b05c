import { useState } from 'react';

import { DateInput } from '../../components/fields/DateInput';
import { Field } from '../../components/fields/Field';
import { PickerField } from '../../components/fields/PickerField';
import { CategoryPicker } from '../../components/fields/recordPickers';
import { TextField } from '../../components/fields/TextField';
import { Button, IconButton } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { TemplatePicker } from '../../components/plans/TemplatePicker';
import { blankPlanValues, fieldsOfPlanForm, type PlanFormValues, tasksToAdd } from '../../domain/forms/planForm';
import { mapEdit } from '../../domain/records/formEdits';
import { LIMITS } from '../../domain/records/limits';
import { findById } from '../../domain/records/recordLists';
import { spacesInOrder } from '../../domain/rules/placeGroups';
import { templateOfPlan, templatesOf } from '../../domain/rules/templates';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { savePlan } from '../../store/actions/plans';
import { currentHome, useHome } from '../../store/home';
import { spotlight } from '../../store/spotlight';

const REPEATS = [
  { id: 'weekly', name: 'Weekly' },
  { id: 'monthly', name: 'Monthly' },
  { id: 'yearly', name: 'Yearly' },
] as const;

export function PlanFormScreen({ route: { params } }: RouteProps<'PlanForm'>) {
  const spaces = useHome((home) => spacesInOrder(home.spaces));
  const today = useToday();
  const plan = useEditedRecord('plans', params.planId);
  const [templates] = useState(() => templatesOf(currentHome()));
  const [templateId] = useState(() => plan && templateOfPlan(currentHome(), plan.id)?.id);
  const form = useForm<PlanFormValues>(plan ? { ...plan, templateId } : blankPlanValues(today, params.start), {
    recordId: params.planId,
    draftName: 'plan',
    chosen: params.start?.date ? { date: params.start.date } : undefined,
  });
  const { id, errors, change, submit } = form;
  const leave = useLeaveGuard(form);

  const fieldsOf = (each: PlanFormValues) => fieldsOfPlanForm(each, templates);
  const values = fieldsOf(form.values);
  const template = findById(templates, form.values.templateId);
  const chooseTemplate = (chosen: string | null) =>
    change({ templateId: chosen, title: form.values.title?.trim() || undefined });

  const save = () =>
    submit(
      (edit) => savePlan(id, mapEdit(edit, fieldsOf), tasksToAdd(edit, templates)),
      () => {
        spotlight([id]);
        leave();
      },
    );

  return (
    <Screen title={params.planId ? 'Edit plan' : 'New plan'} footer={<Button label="Save" onPress={save} />}>
      <ScrollBody>
        <TextField
          label="Title"
          autoFocus={!params.planId}
          limit={LIMITS.planTitle}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => change({ title })}
        />
        <Field label="Date" error={errors.date}>
          <DateInput label="Date" mode="date" value={values.date} onChange={(date) => change({ date })} />
        </Field>
        <Field
          label="Time"
          error={errors.time}
          after={values.time && <IconButton label="Clear time" icon="close" onPress={() => change({ time: null })} />}
        >
          <DateInput
            label="Time"
            mode="time"
            value={values.time ?? ''}
            onChange={(time) => change({ time: time || null })}
          />
        </Field>
        <PickerField
          label="Repeat"
          options={REPEATS}
          value={values.repeat}
          onChange={(repeat) => change({ repeat: repeat ?? 'none' })}
        />
        <TemplatePicker templates={templates} value={template} onChange={chooseTemplate} />
        <PickerField
          label="Space"
          options={spaces}
          value={values.spaceId}
          onChange={(spaceId) => change({ spaceId })}
        />
        <CategoryPicker value={values.categoryId} onChange={(categoryId) => change({ categoryId })} />
        <TextField
          label="Note"
          multiline
          limit={LIMITS.planNote}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => change({ note })}
        />
      </ScrollBody>
    </Screen>
  );
}
