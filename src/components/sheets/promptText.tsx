import { useForm } from '../../hooks/useForm';
import type { Outcome } from '../../store/home';
import { TextField } from '../fields/TextField';
import { FormSheet } from './FormSheet';
import { openSheet } from './sheetStack';

interface Prompt {
  title: string;
  label?: string;
  initial?: string;
  placeholder?: string;
  limit: number;
  save(text: string): Promise<Outcome>;
}

function PromptSheet({ title, label = 'Name', initial = '', save, onSaved, ...field }: Prompt & { onSaved(): void }) {
  const { values, errors, dirty, change, submit } = useForm({ text: initial });
  const onSave = () => submit(({ to }) => save(to.text), onSaved);
  return (
    <FormSheet title={title} dirty={dirty} onSave={onSave}>
      <TextField
        {...field}
        label={label}
        autoFocus
        value={values.text}
        error={errors.name ?? errors.text}
        onChangeText={(text) => change({ text })}
        onSubmitEditing={onSave}
      />
    </FormSheet>
  );
}

/** Asks for one line of text, and stays open until it is saved or cancelled. */
export const promptText = (prompt: Prompt) =>
  openSheet((close) => <PromptSheet {...prompt} onSaved={() => close(true)} />);
