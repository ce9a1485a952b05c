import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { LIMITS } from '../../domain/records/limits';
import { idsWithOneShifted } from '../../domain/records/ordering';
import { byId } from '../../domain/records/recordLists';
import type { Task } from '../../domain/records/schemas';
import { tasksOf } from '../../domain/rules/checklists';
import { deleteTask, renameTask, reorderTasks, tickTask } from '../../store/actions/checklists';
import { currentHome, useHome } from '../../store/home';
import { spacing, TOUCH } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Draggable, DragHandle } from '../drag/Draggable';
import { IconButton } from '../kit/Button';
import { Checkbox } from '../kit/Checkbox';
import { Icon } from '../kit/Icon';
import { ScrollBody, useScroller } from '../layout/ScrollBody';
import { showMenu, stepEntries } from '../sheets/dialogs';
import { promptText } from '../sheets/promptText';

/** A list that can be dragged cannot be virtualized, so it grows as it is scrolled. */
const ROWS_AT_A_TIME = 30;
const ROWS_SETTLE_MS = 3000;

function showTaskMenu(task: Task) {
  const tasks = tasksOf(currentHome().checklistItems, task.checklistId);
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

/** Each row follows its own task, so that a tick redraws no other. */
const TaskRow = memo(function TaskRow({ id }: { id: string }) {
  const task = useHome((home) => byId(home.checklistItems).get(id));
  if (!task) return null;
  return (
    <View testID="task-row" style={[shapes.card, shapes.holder, styles.task]}>
      <Checkbox
        label={task.text}
        checked={task.done}
        crossOut
        onChange={(done) => tickTask(id, done)}
        style={shapes.fill}
      />
      <IconButton label={`Options for ${task.text}`} icon="dots-horizontal" onPress={() => showTaskMenu(task)} />
      <DragHandle>
        <View testID="task-handle" style={styles.handle}>
          <Icon name="drag-vertical" />
        </View>
      </DragHandle>
    </View>
  );
});

const renderTask = (id: string) => <TaskRow id={id} />;

/** Keeps itself in view while the rows above it find their places. */
function ScrollToEnd() {
  const scroller = useScroller();
  const end = useRef<View>(null);
  useEffect(() => {
    const letGo = () => scroller?.follow(null);
    scroller?.follow(end.current);
    const timer = setTimeout(letGo, ROWS_SETTLE_MS);
    return () => {
      clearTimeout(timer);
      letGo();
    };
  }, [scroller]);
  return <View ref={end} collapsable={false} />;
}

interface Props {
  checklistId: string | undefined;
  header: ReactNode;
}

/** The page of both Plan detail and Checklist detail: tick, drag, rename and delete tasks. */
export function TaskList({ checklistId, header }: Props) {
  const ids = useHome(useShallow((home) => tasksOf(home.checklistItems, checklistId).map(({ id }) => id)));
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const [known, setKnown] = useState({ ids, addedId: '' });
  if (known.ids !== ids) {
    const addedId = ids.slice(-1).find((id) => !known.ids.includes(id)) ?? '';
    setKnown({ ids, addedId });
    if (addedId) setLimit(Math.max(limit, ids.length));
  }
  const drawn = useMemo(() => ids.slice(0, limit), [ids, limit]);
  const reorder = useCallback((moved: string[]) => reorderTasks([...moved, ...ids.slice(moved.length)]), [ids]);

  return (
    <ScrollBody onNearEnd={() => limit < ids.length && setLimit(limit + ROWS_AT_A_TIME)}>
      {header}
      <Draggable ids={drawn} renderRecord={renderTask} onReorder={reorder} />
      {known.addedId !== '' && <ScrollToEnd key={known.addedId} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  task: { paddingLeft: spacing.md },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
