import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/kit/Button';
import { LIMITS } from '../../../domain/records/limits';
import { readQuantity } from '../../../domain/rules/items';

interface Props {
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function QuantityField({ value, error, onChange }: Props) {
  const quantity = readQuantity(value) || 0;
  const step = (by: number) => onChange(String(Math.min(LIMITS.quantity, quantity + by)));
  return (
    <TextField
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      error={error}
      onChangeText={onChange}
      style={styles.number}
      before={
        <IconButton repeatable label="One fewer" icon="minus" disabled={quantity <= 1} onPress={() => step(-1)} />
      }
      after={
        <IconButton
          repeatable
          label="One more"
          icon="plus"
          disabled={quantity >= LIMITS.quantity}
          onPress={() => step(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ number: { textAlign: 'center', paddingLeft: 0, paddingRight: 0 } });
