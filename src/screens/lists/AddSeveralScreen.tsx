import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import type { RouteProps } from '../../navigation/routes';
import { ListInput } from './components/ListInput';
import { ListPreview } from './components/ListPreview';
import { useListForm } from './hooks/useListForm';

export function AddSeveralScreen({ route }: RouteProps<'AddSeveral'>) {
  const editor = useListForm(route.params);
  return (
    <Screen title="Add several" footer={<Button label="Save" onPress={editor.save} />}>
      <ListPreview editor={editor}>
        <ListInput editor={editor} />
      </ListPreview>
    </Screen>
  );
}
