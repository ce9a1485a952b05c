import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category, Item } from '../../domain/records/schemas';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Tick } from '../kit/Checkbox';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

/** The snowflake and the quantity at the end of a row. */
export function ItemBadges({ item }: { item: Item }) {
  return (
    <View style={styles.badges}>
      {item.seasonal && (
        <View role="img" aria-label="Seasonal">
          <Icon name="snowflake" size={18} />
        </View>
      )}
      {item.quantity > 1 && <Text variant="label" style={styles.quantity}>{`×${item.quantity}`}</Text>}
    </View>
  );
}

interface Props {
  item: Item;
  category: Category | undefined;
  /** Undefined unless the list is selecting. */
  checked: boolean | undefined;
  highlighted: boolean;
  onPress(id: string): void;
  onLongPress(id: string): void;
}

export const ItemRow = memo(function ItemRow({ item, category, checked, highlighted, onPress, onLongPress }: Props) {
  const detail = [category?.name, item.memo.trim().replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  return (
    <Touchable
      testID="item-row"
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-current={highlighted || undefined}
      onPress={() => onPress(item.id)}
      onLongPress={() => onLongPress(item.id)}
      style={[shapes.card, shapes.row, styles.row, (highlighted || checked) && styles.highlighted]}
    >
      <View style={[styles.stripe, { backgroundColor: category?.color ?? colors.separator }]} />
      {checked !== undefined && <Tick checked={checked} />}
      <View style={shapes.fill}>
        <Text variant="row">{item.name}</Text>
        {detail ? (
          <Text variant="detail" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <ItemBadges item={item} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: spacing.sm, paddingLeft: spacing.page, overflow: 'hidden' },
  highlighted: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  badges: { alignItems: 'center' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  quantity: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.separator,
    backgroundColor: colors.page,
  },
});
