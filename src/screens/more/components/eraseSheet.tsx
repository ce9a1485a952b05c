import { TextField } from '../../../components/fields/TextField';
import { Button } from '../../../components/kit/Button';
import { Text } from '../../../components/kit/Text';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Sheet } from '../../../components/sheets/Sheet';
import { openSheet } from '../../../components/sheets/sheetStack';
import { useForm } from '../../../hooks/useForm';
import { eraseHome } from '../../../store/actions/wholeHome';

function EraseSheet({ onErased }: { onErased(): void }) {
  const { values, change, submit } = useForm({ typed: '' });
  const sure = values.typed.trim() === 'DELETE';
  return (
    <Sheet
      title="Erase all data?"
      footer={
        <Button kind="danger" label="Erase everything" disabled={!sure} onPress={() => submit(eraseHome, onErased)} />
      }
    >
      <ScrollBody>
        <Text tone="secondary">
          Every space, item, plan, checklist and post on this device will be deleted. This cannot be undone.
        </Text>
        <TextField
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          value={values.typed}
          onChangeText={(typed) => change({ typed })}
        />
      </ScrollBody>
    </Sheet>
  );
}

export const askToErase = () => openSheet((close) => <EraseSheet onErased={close} />);
