import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/records/schemas';
import { counted } from '../../domain/text/plainText';
import { categorizeItems, deleteItems, flagItems, moveItems } from '../../store/actions/items';
import { currentHome, type Outcome } from '../../store/home';
import { colors } from '../../theme/colors';
import { shapes } from '../../theme/shapes';
import { categoryIcon, Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { confirm, showMenu } from '../sheets/dialogs';
import { askPlace } from './askPlace';
import { createCategory } from './categoryForm';

/** What can be done with the selected items. The selection stays if the change fails. */
export function SelectionBar({ items, onDone }: { items: readonly Item[]; onDone(): void }) {
  const ids = items.map(({ id }) => id);
  const these = counted(ids.length, 'item');
  const finish = async (outcome: Promise<Outcome>) => (await outcome).ok && onDone();
  const setCategory = (categoryId: string | null) =>
    finish(categorizeItems(new Map(ids.map((id) => [id, categoryId]))));

  async function move() {
    const place = await askPlace(`Move ${these} to`, items[0]?.spaceId);
    if (place) await finish(moveItems(ids, place));
  }

  const categorize = () =>
    showMenu(`Category for ${these}`, [
      ...currentHome().categories.map(({ id, name, color }) => ({
        title: name,
        icon: categoryIcon(id),
        color,
        run: () => setCategory(id),
      })),
      { title: 'No category', icon: 'tag-off-outline', run: () => setCategory(null) },
      {
        title: 'New category',
        icon: 'plus',
        run: () => createCategory().then(async (id) => id && (await setCategory(id))),
      },
    ]);

  const flag = () =>
    showMenu(`Seasonal flag for ${these}`, [
      { title: 'Mark as seasonal', icon: 'snowflake', run: () => finish(flagItems(ids, true)) },
      { title: 'Mark as not seasonal', icon: 'snowflake-off', run: () => finish(flagItems(ids, false)) },
    ]);

  async function remove() {
    if (
      await confirm({ title: `Delete ${these}?`, message: 'They will no longer turn up in your spaces or searches.' })
    ) {
      await finish(deleteItems(ids));
    }
  }

  const action = (label: string, icon: IconName, onPress: () => void, tone: 'text' | 'danger' = 'text') => (
    <Touchable aria-label={label} disabled={ids.length === 0} onPress={onPress} style={[shapes.fill, styles.action]}>
      <Icon name={icon} size={24} color={colors[tone]} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      {action('Move', 'arrow-right-top', move)}
      {action('Category', 'tag-outline', categorize)}
      {action('Seasonal', 'snowflake', flag)}
      {action('Delete', 'trash-can-outline', remove, 'danger')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { alignItems: 'center', justifyContent: 'center' },
});
