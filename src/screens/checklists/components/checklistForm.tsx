import { CategoryPicker } from '../../../components/fields/recordPickers';
import { TextField } from '../../../components/fields/TextField';
import { TemplatePicker } from '../../../components/plans/TemplatePicker';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { openSheet } from '../../../components/sheets/sheetStack';
import { LIMITS } from '../../../domain/records/limits';
import type { Checklist } from '../../../domain/records/schemas';
import type { ChecklistFields } from '../../../domain/rules/checklists';
import type { Template } from '../../../domain/rules/templates';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useForm } from '../../../hooks/useForm';
import { saveChecklist } from '../../../store/actions/checklists';

function ChecklistForm({ listId, onSaved }: { listId?: string; onSaved(id: string): void }) {
  const list = useEditedRecord('checklists', listId);
  const { id, values, errors, dirty, change, submit } = useForm<ChecklistFields & { template?: Template }>(
    list ?? { name: '', categoryId: null },
    { recordId: list?.id },
  );
  const save = () =>
    submit(
      (edit) => saveChecklist(id, edit, values.template?.tasks ?? []),
      () => onSaved(id),
    );

  function chooseTemplate(template: Template | undefined) {
    const unnamed = ['', values.template?.name].includes(values.name);
    change({ template, ...(unnamed && { name: template?.name ?? '', categoryId: template?.categoryId ?? null }) });
  }

  return (
    <FormSheet title={list ? 'Edit checklist' : 'New checklist'} dirty={dirty} onSave={save}>
      <TextField
        label="Name"
        autoFocus
        limit={LIMITS.checklistName}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
      />
      <CategoryPicker value={values.categoryId} onChange={(categoryId) => change({ categoryId })} />
      {!list && <TemplatePicker value={values.template} onChange={chooseTemplate} />}
    </FormSheet>
  );
}

/** Resolves with the checklist's id once it is saved. */
export const openChecklistForm = (list?: Checklist) =>
  openSheet<string>((close) => <ChecklistForm listId={list?.id} onSaved={close} />);
