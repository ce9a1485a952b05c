import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findById } from '../../domain/records/recordLists';
import type { Item } from '../../domain/records/schemas';
import { placeName } from '../../domain/rules/items';
import { suggestCategory } from '../../domain/suggest/category';
import { byName, counted, formatNumber } from '../../domain/text/plainText';
import { useForm } from '../../hooks/useForm';
import { categorizeItems } from '../../store/actions/items';
import { currentHome } from '../../store/home';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { categoryIcon, Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { List } from '../layout/List';
import { confirmDiscard } from '../sheets/dialogs';
import { Sheet } from '../sheets/Sheet';
import { openSheet } from '../sheets/sheetStack';

function CategorizeSheet({ items, onSaved }: { items: readonly Item[]; onSaved(): void }) {
  const [home] = useState(currentHome);
  const suggested = useMemo(
    () => new Map(items.map(({ id, name, containerId }) => [id, suggestCategory(home, name, containerId)])),
    [home, items],
  );
  const rows = useMemo(
    () => [...items].sort((a, b) => Number(!suggested.get(a.id)) - Number(!suggested.get(b.id)) || byName(a, b)),
    [items, suggested],
  );
  const { values, dirty, change, submit } = useForm({ choices: suggested });
  const chosen = new Map([...values.choices].filter(([, categoryId]) => categoryId !== null));

  function renderRow(item: Item) {
    const category = findById(home.categories, values.choices.get(item.id));
    const choose = (id: string | null) => change({ choices: new Map(values.choices).set(item.id, id) });
    return (
      <View testID="categorize-row" style={[shapes.card, styles.card]}>
        <Text variant="row">{item.name}</Text>
        <Text variant="detail">
          {placeName(home, item)}
          {category && category.id === suggested.get(item.id) ? ' · Suggested' : ''}
        </Text>
        <View style={shapes.wrap}>
          {(category ? [category] : home.categories).map(({ id, name, color }) => (
            <Chip key={id} label={name} icon={categoryIcon(id)} iconColor={color} onPress={() => choose(id)} />
          ))}
          {category && <Button kind="link" label="Change" onPress={() => choose(null)} />}
        </View>
      </View>
    );
  }

  return (
    <Sheet
      tall
      title="Categorize"
      mayCancel={dirty ? confirmDiscard : undefined}
      footer={
        <>
          <Text variant="detail">{`${formatNumber(chosen.size)} of ${counted(items.length, 'item')} will get a category.`}</Text>
          <Button
            label="Save"
            disabled={chosen.size === 0}
            onPress={() => submit(() => categorizeItems(chosen), onSaved)}
          />
        </>
      }
    >
      <List rows={rows} rowHeight={110} renderRow={renderRow} />
    </Sheet>
  );
}

/** Counts the items without a category, and opens a sheet to sort them. */
export function CategorizePrompt({ items }: { items: readonly Item[] }) {
  const unsorted = useMemo(() => items.filter(({ categoryId }) => categoryId === null), [items]);
  if (unsorted.length === 0 || currentHome().categories.length === 0) return null;
  const label = `Categorize ${counted(unsorted.length, 'item')}`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => openSheet((close) => <CategorizeSheet items={unsorted} onSaved={close} />)}
      style={[shapes.row, styles.prompt]}
    >
      <Icon name="tag-outline" size={18} color={colors.accentText} />
      <Text variant="label" style={shapes.fill}>
        {label}
      </Text>
      <Icon name="chevron-right" color={colors.accentText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  prompt: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
});
