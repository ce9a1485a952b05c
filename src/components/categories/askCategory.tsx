import { currentHome } from '../../store/home';
import { Button, ButtonRow } from '../kit/Button';
import { categoryIcon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { List } from '../layout/List';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { createCategory } from './categoryForm';

interface Choice {
  categoryId: string | null;
}

/** Asks for a category, for none, or for a new one. Undefined if cancelled. */
export const askCategory = (title: string) =>
  openSheet<Choice>((close) => {
    async function chooseNew() {
      const categoryId = await createCategory();
      if (categoryId) close({ categoryId });
    }
    const footer = (
      <ButtonRow>
        <Button kind="plain" label="No category" onPress={() => close({ categoryId: null })} />
        <Button kind="plain" label="New category" icon="plus" onPress={chooseNew} />
      </ButtonRow>
    );
    return (
      <Sheet title={title} footer={footer}>
        <List
          rows={currentHome().categories}
          rowHeight={66}
          renderRow={({ id, name, color }) => (
            <Row title={name} icon={categoryIcon(id)} color={color} onPress={() => close({ categoryId: id })} />
          )}
        />
      </Sheet>
    );
  });
