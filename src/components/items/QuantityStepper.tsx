import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../domain/records/limits';
import type { Item } from '../../domain/records/schemas';
import { deleteItems, stepQuantity } from '../../store/actions/items';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Button, IconButton } from '../kit/Button';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

export function QuantityBadge({ quantity }: { quantity: number }) {
  return (
    <Text
      variant={quantity > 1 ? 'label' : 'detail'}
      style={[styles.badge, quantity > 1 && styles.several]}
    >{`×${quantity}`}</Text>
  );
}

interface Props {
  item: Item;
  open: boolean;
  onToggle(): void;
}

/** An item's quantity, which a tap opens for changing in place. Going below one offers "Used up". */
export function QuantityStepper({ item: { id, name, quantity }, open, onToggle }: Props) {
  const [belowOne, setBelowOne] = useState(false);
  if (belowOne && (!open || quantity > 1)) setBelowOne(false);
  return (
    <View style={shapes.holder}>
      {belowOne && <Button kind="link" label="Used up" onPress={() => deleteItems([id])} />}
      {open && (
        <IconButton
          repeatable
          label="One fewer"
          icon="minus"
          onPress={() => (quantity > 1 ? stepQuantity(id, -1) : setBelowOne(true))}
        />
      )}
      <Touchable
        aria-label={`Quantity of ${name}: ${quantity}`}
        aria-expanded={open}
        onPress={onToggle}
        style={styles.value}
      >
        <QuantityBadge quantity={quantity} />
      </Touchable>
      {open && (
        <IconButton
          repeatable
          label="One more"
          icon="plus"
          disabled={quantity >= LIMITS.quantity}
          onPress={() => stepQuantity(id, 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6 },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: 'transparent',
  },
  several: { borderColor: colors.separator, backgroundColor: colors.page },
});
