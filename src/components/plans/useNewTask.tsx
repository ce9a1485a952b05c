import { LIMITS } from '../../domain/records/limits';
import { useForm } from '../../hooks/useForm';
import type { Outcome } from '../../store/home';
import { TextField } from '../fields/TextField';
import { IconButton } from '../kit/Button';

/** The field for a new task of a plan or checklist, and a way to add what is typed in it. */
export function useNewTask(ownerId: string, onAdd: (text: string) => Promise<Outcome>) {
  const { values, errors, change, submitAndRestart } = useForm({ text: '' }, { draftName: `task/${ownerId}` });
  const add = () => submitAndRestart(({ to }) => onAdd(to.text), 'text');
  return {
    addIfTyped: async (): Promise<Outcome> => (values.text.trim() ? add() : { ok: true }),
    field: (
      <TextField
        label="New task"
        limit={LIMITS.task}
        value={values.text}
        error={errors.text}
        onChangeText={(text) => change({ text })}
        onSubmitEditing={add}
        after={<IconButton label="Add task" icon="plus" onPress={add} />}
      />
    ),
  };
}
