import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { LIMITS } from '../../domain/records/limits';
import { idsWithOneShifted } from '../../domain/records/ordering';
import type { Task } from '../../domain/records/schemas';
import { useForm } from '../../hooks/useForm';
import { deleteTask, renameTask, reorderTasks, tickTask } from '../../store/actions/checklists';
import type { Outcome } from '../../store/home';
import { spacing, TOUCH } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { TextField } from '../fields/TextField';
import { IconButton } from '../kit/Button';
import { Checkbox } from '../kit/Checkbox';
import { Icon } from '../kit/Icon';
import { rowKey } from '../layout/rowKey';
import { useScroller } from '../layout/ScrollBody';
import { showMenu, stepEntries } from '../sheets/dialogs';
import { promptText } from '../sheets/promptText';

function showTaskMenu(task: Task, tasks: readonly Task[]) {
  const rename = () =>
    promptText({
      title: 'Rename task',
      label: 'Task',
      initial: task.text,
      limit: LIMITS.task,
      save: (text) => renameTask(task.id, text),
    });
  showMenu(task.text, [
    { title: 'Rename', icon: 'pencil-outline', run: rename },
    ...stepEntries(tasks.indexOf(task), tasks.length, (step) => reorderTasks(idsWithOneShifted(tasks, task.id, step))),
    { title: 'Delete', icon: 'trash-can-outline', danger: true, run: () => deleteTask(task) },
  ]);
}

function NewTask({ ownerId, onAdd }: Omit<Props, 'tasks'>) {
  const { values, errors, change, submitAndRestart } = useForm({ text: '' }, { draftName: `task/${ownerId}` });
  const add = () => submitAndRestart(({ to }) => onAdd(to.text), 'text');
  return (
    <TextField
      label="New task"
      limit={LIMITS.task}
      value={values.text}
      error={errors.text}
      onChangeText={(text) => change({ text })}
      onSubmitEditing={add}
      after={<IconButton label="Add task" icon="plus" onPress={add} />}
    />
  );
}

interface Props {
  /** The id of the plan or checklist. */
  ownerId: string;
  tasks: readonly Task[];
  onAdd(text: string): Promise<Outcome>;
}

/** The checklist of both Plan detail and Checklist detail: tick, add, drag, rename and delete. */
export function TaskList({ tasks, ...newTask }: Props) {
  const renderTask = ({ item: task }: { item: Task }) => (
    <View testID="task-row" style={[shapes.card, shapes.holder, styles.task]}>
      <Checkbox
        label={task.text}
        checked={task.done}
        crossOut
        onChange={(done) => tickTask(task.id, done)}
        style={shapes.fill}
      />
      <IconButton label={`Options for ${task.text}`} icon="dots-horizontal" onPress={() => showTaskMenu(task, tasks)} />
      <Sortable.Handle>
        <View testID="task-handle" style={styles.handle}>
          <Icon name="drag-vertical" />
        </View>
      </Sortable.Handle>
    </View>
  );

  return (
    <>
      <Sortable.Grid
        columns={1}
        customHandle
        data={[...tasks]}
        keyExtractor={({ id }) => rowKey(id)}
        renderItem={renderTask}
        rowGap={spacing.sm}
        dragActivationDelay={0}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={useScroller()?.scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorderTasks(data.map(({ id }) => id))}
      />
      <NewTask {...newTask} />
    </>
  );
}

const styles = StyleSheet.create({
  task: { paddingLeft: spacing.md },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
