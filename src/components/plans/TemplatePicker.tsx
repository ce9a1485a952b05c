import { useState } from 'react';

import { templatesOf, type Template } from '../../domain/templates';
import { counted } from '../../domain/text';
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
