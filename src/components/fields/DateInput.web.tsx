import type { DateInputProps } from './DateInput';
import { INPUT_TEXT } from './Field';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...INPUT_TEXT, boxSizing: 'border-box', width: '100%' }}
    />
  );
}
