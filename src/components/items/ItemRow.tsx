import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import type { Category, Item } from '../../domain/records/schemas';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Tick } from '../kit/Checkbox';
import { categoryIcon, Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { QuantityBadge, QuantityStepper } from './QuantityStepper';

function Mark({ label, icon, color }: { label: string; icon: IconName; color?: string }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}

/** The snowflake and the quantity at the end of a search result. */
export function ItemBadges({ item }: { item: Item }) {
  return (
    <View style={styles.badges}>
      {item.seasonal && <Mark label="Seasonal" icon="snowflake" />}
      {item.quantity > 1 && <QuantityBadge quantity={item.quantity} />}
    </View>
  );
}

/** Only a built-in under its own name has an icon that says which it is. */
const hasTellingIcon = ({ id, name }: Category) =>
  Object.values(BUILT_IN_CATEGORIES).some((builtIn) => builtIn.id === id && builtIn.name === name);

interface Props {
  item: Item;
  category: Category | undefined;
  /** On the category's own page, where the row need not name it. */
  categoryIsKnown: boolean;
  detail: string | undefined;
  /** Rows that follow each other share one card. */
  isFirst: boolean;
  isLast: boolean;
  /** Undefined unless the list is selecting. */
  checked: boolean | undefined;
  highlighted: boolean;
  counting: boolean;
  onPress(id: string): void;
  onLongPress(id: string): void;
  onCount(id: string | undefined): void;
}

export const ItemRow = memo(function ItemRow({ item, category, checked, highlighted, counting, ...row }: Props) {
  const toName = row.categoryIsKnown ? undefined : category;
  const icon = toName && hasTellingIcon(toName) ? categoryIcon(toName.id) : undefined;
  const detail = [row.detail, !icon && toName?.name, item.memo.trim().replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  return (
    <View
      testID="item-row"
      aria-current={highlighted || undefined}
      style={[
        shapes.holder,
        styles.row,
        row.isFirst && styles.first,
        row.isLast && styles.last,
        (highlighted || checked) && styles.highlighted,
      ]}
    >
      <View style={[styles.stripe, { backgroundColor: category?.color ?? colors.separator }]} />
      <Touchable
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-checked={checked}
        onPress={() => row.onPress(item.id)}
        onLongPress={() => row.onLongPress(item.id)}
        style={[shapes.fill, shapes.row, styles.main]}
      >
        {checked !== undefined && <Tick checked={checked} />}
        <View style={shapes.fill}>
          <Text variant="row" numberOfLines={counting ? 1 : undefined} style={styles.name}>
            {item.name}
          </Text>
          {detail ? (
            <Text variant="detail" numberOfLines={row.detail && !counting ? 2 : 1} style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
        {item.seasonal && categoryIcon(item.categoryId ?? '') !== 'snowflake' && (
          <Mark label="Seasonal" icon="snowflake" />
        )}
        {toName && icon && !counting && <Mark label={toName.name} icon={icon} color={toName.color} />}
        {checked !== undefined && <QuantityBadge quantity={item.quantity} />}
      </Touchable>
      {checked === undefined && (
        <QuantityStepper item={item} open={counting} onToggle={() => row.onCount(counting ? undefined : item.id)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingRight: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, borderTopColor: colors.border },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  highlighted: { backgroundColor: colors.accentSoft },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  main: { paddingVertical: 3, paddingLeft: 14 },
  name: { lineHeight: 20 },
  detail: { lineHeight: 16 },
  badges: { alignItems: 'center' },
});
