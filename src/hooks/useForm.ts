import { useRef, useState } from 'react';

import type { FieldErrors } from '../domain/refusal';
import { differs, type Edit } from '../domain/snapshot';
import { newId } from '../services/ids';
import type { Outcome } from '../store/home';

/** A form's values and errors. The rules do the validating; `id` is the record's, or a fresh one for a new record. */
export function useForm<T extends object>(initial: T, recordId?: string) {
  const [{ id, from }, setStart] = useState(() => ({ id: recordId ?? newId(), from: initial }));
  const [values, setValues] = useState(from);
  const [errors, setErrors] = useState<FieldErrors>({});
  // Held from a submit until it fails or the form restarts, so a double tap saves once.
  const locked = useRef(false);

  return {
    id,
    values,
    errors,
    dirty: differs(from, values),

    change(fields: Partial<T>): void {
      setValues((current) => ({ ...current, ...fields }));
      setErrors({});
    },

    async submit(save: (edit: Edit<T>) => Promise<Outcome>, onSaved: () => void): Promise<void> {
      if (locked.current) return;
      locked.current = true;
      const outcome = await save({ from, to: values });
      if (outcome.ok) return onSaved();
      locked.current = false;
      setErrors(outcome.errors ?? {});
    },

    /** Starts on the next record. What was typed into `field` while the last one was being written is kept. */
    restart(next: T, field: keyof T): void {
      const saved = String(values[field]);
      setStart({ id: newId(), from: next });
      setValues((current) => {
        const typed = String(current[field]);
        return { ...next, [field]: typed.startsWith(saved) ? typed.slice(saved.length) : typed };
      });
      setErrors({});
      locked.current = false;
    },
  };
}
