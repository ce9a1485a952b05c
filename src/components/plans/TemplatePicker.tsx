import type { Template } from '../../domain/rules/templates';
import { counted } from '../../domain/text/plainText';
import { PickerField } from '../fields/PickerField';
import { Text } from '../kit/Text';

interface Props {
  templates: readonly Template[];
  value: Template | undefined;
  onChange(id: string | null): void;
}

export function TemplatePicker({ templates, value, onChange }: Props) {
  return (
    <>
      <PickerField
        label="Tasks from a template"
        note={value && counted(value.tasks.length, 'task')}
        options={templates.map(({ id, name, own }) => ({ id, name: own ? `${name} (yours)` : name }))}
        value={value?.id ?? null}
        onChange={onChange}
      />
      {value && <Text variant="detail">{value.tasks.map((task) => `•  ${task}`).join('\n')}</Text>}
    </>
  );
}
