import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/records/schemas';
import type { Snapshot } from '../../domain/records/snapshot';
import { placeName } from '../../domain/rules/items';
import { groupByPlace, spacesInOrder } from '../../domain/rules/placeGroups';
import { counted, formatNumber, quoted } from '../../domain/text/plainText';
import { currentHome } from '../../store/home';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Button, ButtonRow } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { categoryIcon, Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { List } from '../layout/List';
import { confirmDiscard } from '../sheets/dialogs';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';
import { askCategory } from './askCategory';
import { useCategorizing } from './useCategorizing';

type SheetRow = Item | { id: string; title: string; items: readonly Item[] };

function rowsOf(home: Snapshot, unsorted: readonly Item[]): SheetRow[] {
  return groupByPlace(spacesInOrder(home.spaces), home.containers, unsorted).flatMap(({ items }): SheetRow[] =>
    items[0] ? [{ id: `heading/${items[0].id}`, title: placeName(home, items[0]), items }, ...items] : [],
  );
}

function CategorizeSheet({ items, onDone }: { items: readonly Item[]; onDone(): void }) {
  const [rows] = useState(() => rowsOf(currentHome(), items));
  const sorting = useCategorizing(items, onDone);

  async function askFor(some: readonly Item[], what: string) {
    const choice = await askCategory(`Category for ${what}`);
    if (choice) sorting.choose(some, choice.categoryId);
  }

  function renderRow(row: SheetRow) {
    if ('items' in row) {
      return (
        <View style={shapes.holder}>
          <Text variant="heading" role="heading" aria-level={3} style={[shapes.fill, styles.heading]}>
            {row.title}
          </Text>
          {row.items.length > 1 && (
            <Button
              kind="link"
              label="All of these"
              aria-label={`All of these in ${row.title}`}
              onPress={() => askFor(row.items, counted(row.items.length, 'item'))}
            />
          )}
        </View>
      );
    }
    const category = sorting.categoryOf(row);
    return (
      <Touchable
        testID="categorize-row"
        onPress={() => askFor([row], quoted(row.name))}
        style={[shapes.card, shapes.row, styles.row]}
      >
        <Text variant="row" style={shapes.fill}>
          {row.name}
        </Text>
        <View style={styles.value}>
          <Text variant="label" tone={category ? 'text' : 'secondary'} numberOfLines={1}>
            {category?.name ?? (sorting.isChosen(row) ? 'None' : 'Choose')}
          </Text>
          {category && !sorting.isChosen(row) && <Text variant="detail">Suggested</Text>}
        </View>
        <Icon name={category ? categoryIcon(category.id) : 'chevron-down'} size={18} color={category?.color} />
      </Touchable>
    );
  }

  const header = sorting.proposals.length > 0 && (
    <>
      <Text variant="detail">Several things would fit a new category:</Text>
      <View style={shapes.wrap}>
        {sorting.proposals.map(({ name, members }) => (
          <Chip
            key={name}
            label={name}
            count={members.length}
            icon="plus"
            onPress={() => sorting.chooseNewCategory(name, members)}
          />
        ))}
      </View>
    </>
  );
  const footer = (
    <>
      <Text variant="detail">{`${formatNumber(sorting.count)} of ${counted(items.length, 'item')} will get a category.`}</Text>
      <ButtonRow>
        <Button kind="plain" label="Leave these" onPress={sorting.leave} />
        <Button label="Save" disabled={sorting.count === 0 && !sorting.dirty} onPress={sorting.save} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet tall title="Categorize" mayCancel={sorting.dirty ? confirmDiscard : undefined} footer={footer}>
      <List rows={rows} rowHeight={54} header={header} renderRow={renderRow} />
    </Sheet>
  );
}

export const openCategorize = (items: readonly Item[]) =>
  openSheet((close) => <CategorizeSheet items={items} onDone={close} />);

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
  row: { minHeight: 46, paddingVertical: 3 },
  value: { maxWidth: '50%', alignItems: 'flex-end' },
});
