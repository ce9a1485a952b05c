import { useRef, useState } from 'react';

import type { Edit } from '../domain/records/formEdits';
import { hasChangedFields } from '../domain/records/recordLists';
import type { FieldErrors } from '../domain/records/refusal';
import { newId } from '../services/ids';
import type { Outcome } from '../store/home';

/** A form's values and errors. The rules do the validating; `id` is the record's, or a fresh one for a new record. */
export function useForm<T extends object>(initial: T, recordId?: string) {
  const [{ id, from }, setStart] = useState(() => ({ id: recordId ?? newId(), from: initial }));
  const [values, setValues] = useState(from);
  const [errors, setErrors] = useState<FieldErrors>({});
  // A phone can deliver an autocorrection and the return key together, with no render between them.
  const latest = useRef(from);
  // Held from a submit until it fails or the form restarts, so a double tap saves once.
  const submitted = useRef<T | null>(null);

  function change(fields: Partial<T>): void {
    setValues((latest.current = { ...latest.current, ...fields }));
    setErrors({});
  }

  return {
    id,
    values,
    errors,
    dirty: hasChangedFields(from, values),
    change,

    async submit(save: (edit: Edit<T>) => Promise<Outcome>, onSaved: () => void): Promise<void> {
      if (submitted.current) return;
      submitted.current = latest.current;
      const outcome = await save({ from, to: latest.current });
      if (outcome.ok) return onSaved();
      submitted.current = null;
      setErrors(outcome.errors ?? {});
    },

    /** Starts on the next record. What was typed into `field` while the last one was being written is kept. */
    restart(next: T, field: keyof T): void {
      const [saved, typed] = [String(submitted.current?.[field]), String(latest.current[field])];
      setStart({ id: newId(), from: next });
      change({ ...next, [field]: typed.startsWith(saved) ? typed.slice(saved.length) : typed });
      submitted.current = null;
    },
  };
}
