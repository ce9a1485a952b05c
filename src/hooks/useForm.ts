import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Edit } from '../domain/records/formEdits';
import { hasChangedFields } from '../domain/records/recordLists';
import type { FieldErrors } from '../domain/records/refusal';
import { newId } from '../services/ids';
import { draftOf, setDraft } from '../store/deviceNotes';
import type { Outcome } from '../store/home';

interface Options<T> {
  /** The stored record that the form edits. Without it, the form makes a new one. */
  recordId?: string;
  /** Keeps what is typed on the device under this name and the record's id, until it is saved or discarded. */
  draftName?: string;
  /** What the user chose by where they opened the form, such as a place. It outweighs a draft. */
  chosen?: Partial<T>;
}

/**
 * A form's values and errors; the rules do the validating. It shows the user's changes on top of `untouched`, which
 * may change while it is open, so that an Undo or another tab's save shows in the fields that were left alone.
 */
export function useForm<T extends object>(untouched: T, { recordId, draftName, chosen }: Options<NoInfer<T>> = {}) {
  const draft = draftName && `${draftName}/${recordId ?? ''}`;
  const [newRecordId] = useState(newId);
  const [changes, setChanges] = useState<Partial<T>>(() => {
    const drafted = draft && draftOf(draft);
    return drafted ? { ...drafted, ...chosen } : {};
  });
  const [errors, setErrors] = useState<FieldErrors>({});
  // A phone can deliver an autocorrection and the return key together, with no render between them.
  const latest = useRef(changes);
  // Held from a submit until it fails, so a double tap saves once.
  const submitted = useRef(false);

  const dirty = hasChangedFields(untouched, changes);
  // A new record's draft also holds what the form opened with, such as its place.
  const keepDraft = useEffectEvent((name: string) =>
    setDraft(name, dirty ? { ...(!recordId && untouched), ...changes } : undefined),
  );
  useEffect(() => {
    if (draft) keepDraft(draft);
  }, [draft, dirty, changes]);
  const dropDraft = () => void (draft && setDraft(draft, undefined));

  function replaceChanges(next: Partial<T>): void {
    setChanges((latest.current = next));
    setErrors({});
  }

  const editWith = (fields: Partial<T>): Edit<T> => ({
    from: untouched,
    to: { ...untouched, ...fields },
    ofStoredRecord: recordId !== undefined,
  });

  return {
    id: recordId ?? newRecordId,
    values: { ...untouched, ...changes },
    errors,
    dirty,
    dropDraft,
    change: (fields: Partial<T>) => replaceChanges({ ...latest.current, ...fields }),

    async submit(save: (edit: Edit<T>) => Promise<Outcome>, onSaved: () => void): Promise<void> {
      if (submitted.current) return;
      submitted.current = true;
      const outcome = await save(editWith(latest.current));
      if (outcome.ok) {
        dropDraft();
        return onSaved();
      }
      submitted.current = false;
      setErrors(outcome.errors ?? {});
    },

    /**
     * Saves and is at once ready for the next record, so that typing need not wait for the write.
     * If the save fails, the values come back, and what has been typed into `field` since is added to them.
     */
    async submitAndRestart(save: (edit: Edit<T>) => Promise<Outcome>, field: keyof T): Promise<Outcome> {
      const sent = latest.current;
      replaceChanges({});
      const outcome = await save(editWith(sent));
      if (!outcome.ok) {
        const text = [sent[field], latest.current[field]].filter(Boolean).join(' ');
        replaceChanges({ ...sent, ...latest.current, [field]: text });
        setErrors(outcome.errors ?? {});
      }
      return outcome;
    },
  };
}
