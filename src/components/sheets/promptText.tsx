import { useForm } from '../../hooks/useForm';
import type { Outcome } from '../../store/home';
import { TextField } from '../fields/TextField';
import { Text } from '../kit/Text';
import { FormSheet } from './FormSheet';
import { openSheet } from './sheetStack';

interface Prompt {
  title: string;
  label?: string;
  initial?: string;
  placeholder?: string;
  limit: number;
  wraps?: boolean;
  selectTextOnFocus?: boolean;
  /** Something worth knowing about the text so far, which does not keep it from being saved. */
  remarkOn?(text: string): string | undefined;
  save(text: string): Promise<Outcome>;
}

function PromptSheet({
  title,
  label = 'Name',
  initial = '',
  save,
  remarkOn,
  onSaved,
  ...field
}: Prompt & { onSaved(): void }) {
  const { values, errors, dirty, change, submit } = useForm({ text: initial });
  const onSave = () => submit(({ to }) => save(to.text), onSaved);
  const remark = remarkOn?.(values.text);
  return (
    <FormSheet title={title} dirty={dirty} onSave={onSave}>
      <TextField
        selectTextOnFocus
        {...field}
        label={label}
        autoFocus
        value={values.text}
        error={errors.name ?? errors.text}
        onChangeText={(text) => change({ text })}
        onSubmitEditing={onSave}
      />
      {remark ? (
        <Text variant="label" tone="accentText" aria-live="polite">
          {remark}
        </Text>
      ) : null}
    </FormSheet>
  );
}

/** Asks for one line of text, and stays open until it is saved or cancelled. */
export const promptText = (prompt: Prompt) =>
  openSheet((close) => <PromptSheet {...prompt} onSaved={() => close(true)} />);
