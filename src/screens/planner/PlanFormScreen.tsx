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
import { LIMITS } from '../../domain/records/limits';
import { spacesInOrder } from '../../domain/rules/placeGroups';
import type { PlanFields } from '../../domain/rules/plans';
import type { Template } from '../../domain/rules/templates';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes';
import { savePlan } from '../../store/actions/plans';
import { useHome } from '../../store/home';

const BLANK = { title: '', spaceId: null, categoryId: null, time: null, repeat: 'none', note: '' } as const;

const REPEATS = [
  { id: 'weekly', name: 'Weekly' },
  { id: 'monthly', name: 'Monthly' },
  { id: 'yearly', name: 'Yearly' },
] as const;

export function PlanFormScreen({ route: { params } }: RouteProps<'PlanForm'>) {
  const spaces = useHome((home) => spacesInOrder(home.spaces));
  const today = useToday();
  const plan = useEditedRecord('plans', params.planId) ?? { ...BLANK, date: params.date ?? today };
  const form = useForm<PlanFields & { template?: Template }>(plan, { recordId: params.planId, draftName: 'plan' });
  const { id, values, errors, change, submit } = form;
  const leave = useLeaveGuard(form);
  const save = () => submit((edit) => savePlan(id, edit, values.template?.tasks ?? []), leave);

  const chooseTemplate = (template: Template | undefined) =>
    change({ template, ...(['', values.template?.name].includes(values.title) && { title: template?.name ?? '' }) });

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
        <TemplatePicker value={values.template} onChange={chooseTemplate} />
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
