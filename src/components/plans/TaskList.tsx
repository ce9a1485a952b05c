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
const ROWS_SETTLE_MS = 150;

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

/** Scrolls to a task that has just been added. */
function FollowNewTask({ lastId, count }: { lastId: string | undefined; count: number }) {
  const scroller = useScroller();
  const before = useRef({ lastId, count });
  useEffect(() => {
    const wasAdded = count > before.current.count && lastId !== before.current.lastId;
    before.current = { lastId, count };
    const timer = wasAdded ? setTimeout(() => scroller?.scrollView.current?.scrollToEnd(), ROWS_SETTLE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [lastId, count, scroller]);
  return null;
}

interface Props {
  checklistId: string | undefined;
  header: ReactNode;
}

/** The page of both Plan detail and Checklist detail: tick, drag, rename and delete tasks. */
export function TaskList({ checklistId, header }: Props) {
  const ids = useHome(useShallow((home) => tasksOf(home.checklistItems, checklistId).map(({ id }) => id)));
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const drawn = useMemo(() => ids.slice(0, limit), [ids, limit]);
  const reorder = useCallback((moved: string[]) => reorderTasks([...moved, ...ids.slice(moved.length)]), [ids]);

  return (
    <ScrollBody onNearEnd={() => limit < ids.length && setLimit(limit + ROWS_AT_A_TIME)}>
      {header}
      <Draggable ids={drawn} renderRecord={renderTask} onReorder={reorder} />
      <FollowNewTask lastId={ids.at(-1)} count={ids.length} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  task: { paddingLeft: spacing.md },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
