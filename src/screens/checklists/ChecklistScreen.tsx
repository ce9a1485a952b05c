import { Button, IconButton } from '../../components/kit/Button';
import { ProgressBar } from '../../components/kit/ProgressBar';
import { GoneScreen, Screen } from '../../components/layout/Screen';
import { TaskList } from '../../components/plans/TaskList';
import { useNewTask } from '../../components/plans/useNewTask';
import { confirm, showMenu } from '../../components/sheets/dialogs';
import { findById } from '../../domain/records/recordLists';
import { progressOf, tasksOf } from '../../domain/rules/checklists';
import { quoted } from '../../domain/text/plainText';
import type { RouteProps } from '../../navigation/routes';
import { addTask, deleteChecklist, resetChecklist } from '../../store/actions/checklists';
import { useHome } from '../../store/home';
import { openChecklistForm } from './components/checklistForm';

export function ChecklistScreen({ navigation, route }: RouteProps<'Checklist'>) {
  const { checklistId } = route.params;
  const list = useHome((home) => findById(home.checklists, checklistId));
  const category = useHome((home) => findById(home.categories, list?.categoryId));
  const tasks = useHome((home) => tasksOf(home.checklistItems, checklistId));
  const newTask = useNewTask(checklistId, (text) => addTask(checklistId, text));
  if (!list) return <GoneScreen noun="checklist" />;

  const progress = progressOf(tasks);
  const remove = async () => {
    const sure = await confirm({ title: `Delete ${quoted(list.name)}?`, message: 'Its tasks are deleted with it.' });
    if (sure && (await deleteChecklist(list)).ok) navigation.goBack();
  };
  const openMenu = () =>
    showMenu(list.name, [
      { title: 'Rename or change category', icon: 'pencil-outline', run: () => openChecklistForm(list) },
      { title: 'Delete', icon: 'trash-can-outline', danger: true, run: remove },
    ]);

  return (
    <Screen
      title={list.name}
      subtitle={category?.name}
      actions={<IconButton label="Checklist options" icon="dots-horizontal" onPress={openMenu} />}
      footer={
        <>
          {newTask.field}
          <Button
            kind="plain"
            label="Reset all"
            disabled={progress.done === 0}
            onPress={() => resetChecklist(checklistId)}
          />
        </>
      }
    >
      <TaskList checklistId={checklistId} header={<ProgressBar {...progress} />} />
    </Screen>
  );
}
