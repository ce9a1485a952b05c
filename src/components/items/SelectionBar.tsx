import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/records/schemas';
import { counted } from '../../domain/text/plainText';
import { useVocabulary } from '../../hooks/useVocabulary';
import { categorizeItems, deleteItems, flagItems } from '../../store/actions/items';
import type { Outcome } from '../../store/home';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { askCategory } from '../categories/askCategory';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { askToMove } from '../moving/moveSheet';
import { askToPutBack } from '../moving/putBackSheet';
import { confirm, showMenu } from '../sheets/dialogs';

/** What can be done with the selected items. The selection stays if the change fails. */
export function SelectionBar({ items, onDone }: { items: readonly Item[]; onDone(): void }) {
  const ids = items.map(({ id }) => id);
  const these = counted(ids.length, 'item');
  const finish = async (outcome: Promise<Outcome>) => (await outcome).ok && onDone();
  useVocabulary();

  const move = async () => (await askToMove(items)) && onDone();
  const putBack = async () => (await askToPutBack(items)) && onDone();

  async function categorize() {
    const choice = await askCategory(`Category for ${these}`);
    if (choice) await finish(categorizeItems(new Map(ids.map((id) => [id, choice.categoryId]))));
  }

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
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      {action('Move', 'arrow-right-top', move)}
      {action('Put back', 'arrow-u-left-top', putBack)}
      {action('Category', 'tag-outline', categorize)}
      {action('Seasonal', 'snowflake', flag)}
      {action('Delete', 'trash-can-outline', remove, 'danger')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', minHeight: 48, marginHorizontal: -spacing.sm },
  label: { fontSize: 12 },
  action: { alignItems: 'center', justifyContent: 'center' },
});
