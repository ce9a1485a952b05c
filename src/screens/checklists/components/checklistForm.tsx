import { useState } from 'react';

import { CategoryPicker } from '../../../components/fields/recordPickers';
import { TextField } from '../../../components/fields/TextField';
import { TemplatePicker } from '../../../components/plans/TemplatePicker';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { openSheet } from '../../../components/sheets/sheetStack';
import { mapEdit } from '../../../domain/records/formEdits';
import { LIMITS } from '../../../domain/records/limits';
import { findById } from '../../../domain/records/recordLists';
import type { Checklist } from '../../../domain/records/schemas';
import type { ChecklistFields } from '../../../domain/rules/checklists';
import { fillFromTemplate, templatesOf } from '../../../domain/rules/templates';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useForm } from '../../../hooks/useForm';
import { saveChecklist } from '../../../store/actions/checklists';
import { currentHome } from '../../../store/home';

/** An undefined name or category has not been chosen, and follows the template. */
type Values = Partial<ChecklistFields> & { templateId?: string | null };

function ChecklistForm({ listId, onSaved }: { listId?: string; onSaved(id: string): void }) {
  const list = useEditedRecord('checklists', listId);
  const [templates] = useState(() => templatesOf(currentHome()));
  const form = useForm<Values>(list ?? {}, { recordId: listId });
  const { id, errors, dirty, change, submit } = form;

  const fieldsOf = ({ templateId, name, categoryId }: Values) =>
    fillFromTemplate(findById(templates, templateId), name, categoryId);
  const values = fieldsOf(form.values);
  const template = findById(templates, form.values.templateId);
  const chooseTemplate = (templateId: string | null) =>
    change({ templateId, name: form.values.name?.trim() || undefined });

  const save = () =>
    submit(
      (edit) => saveChecklist(id, mapEdit(edit, fieldsOf), template?.tasks ?? []),
      () => onSaved(id),
    );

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
      {!list && <TemplatePicker templates={templates} value={template} onChange={chooseTemplate} />}
    </FormSheet>
  );
}

/** Resolves with the checklist's id once it is saved. */
export const openChecklistForm = (list?: Checklist) =>
  openSheet<string>((close) => <ChecklistForm listId={list?.id} onSaved={close} />);
