import { useState } from 'react';

import { type Template, templatesOf } from '../../domain/rules/templates';
import { counted } from '../../domain/text/plainText';
import { currentHome } from '../../store/home';
import { PickerField } from '../fields/PickerField';
import { Text } from '../kit/Text';

interface Props {
  value: Template | undefined;
  onChange(template: Template | undefined): void;
}

export function TemplatePicker({ value, onChange }: Props) {
  const [templates] = useState(() => templatesOf(currentHome()));
  return (
    <>
      <PickerField
        label="Tasks from a template"
        note={value && counted(value.tasks.length, 'task')}
        options={templates.map(({ id, name, own }) => ({ id, name: own ? `${name} (yours)` : name }))}
        value={value?.id ?? null}
        onChange={(chosen) => onChange(templates.find(({ id }) => id === chosen))}
      />
      {value && <Text variant="detail">{value.tasks.map((task) => `•  ${task}`).join('\n')}</Text>}
    </>
  );
}
