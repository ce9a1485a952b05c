import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PlacePickers } from '../../components/fields/recordPickers';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { type ListLine, listProblem, readList } from '../../domain/lists/itemList';
import { placeName } from '../../domain/rules/items';
import { suggestCategory } from '../../domain/suggest/category';
import { counted } from '../../domain/text/plainText';
import { useForm } from '../../hooks/useForm';
import type { RouteProps } from '../../navigation/routes';
import { newId } from '../../services/ids';
import { addItems } from '../../store/actions/items';
import { type Outcome, useHome } from '../../store/home';
import { spotlight } from '../../store/spotlight';
import { ListPreview } from './components/ListPreview';

export function AddSeveralScreen({ route }: RouteProps<'AddSeveral'>) {
  const home = useHome((snapshot) => snapshot);
  const form = useForm({ ...route.params, text: '' }, { draftName: 'list' });
  const { values, errors, change, submit } = form;
  const leave = useLeaveGuard(form);
  const lines = useMemo(() => readList(values.text), [values.text]);
  const categoryOf = ({ name }: ListLine) => suggestCategory(home, name, values.containerId);

  async function saveList(): Promise<Outcome> {
    const problem = listProblem(lines);
    if (problem) return { ok: false, errors: { text: problem } };
    const list = lines.map((line) => ({
      id: newId(),
      name: line.name,
      quantity: line.quantity,
      categoryId: categoryOf(line),
    }));
    const outcome = await addItems(list, values);
    if (outcome.ok) spotlight(list.map(({ id }) => id));
    return outcome;
  }

  return (
    <Screen
      title="Add several"
      subtitle={placeName(home, values)}
      footer={<Button label="Save" onPress={() => submit(saveList, leave)} />}
    >
      <ScrollBody>
        <TextField
          label="Items"
          multiline
          autoFocus
          note={lines.length > 0 ? counted(lines.length, 'item') : undefined}
          placeholder={'For example:\nTent pegs x12\nFlashlight'}
          value={values.text}
          error={errors.text}
          onChangeText={(text) => change({ text })}
          style={styles.list}
        />
        {lines.length > 0 ? (
          <ListPreview lines={lines} categoryOf={categoryOf} />
        ) : (
          <Text variant="detail">Type or paste one item a line. End a line with x4 for a quantity.</Text>
        )}
        <PlacePickers place={values} onChange={change} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { height: 160 } });
