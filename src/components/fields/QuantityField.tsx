import { StyleSheet } from 'react-native';

import { LIMITS } from '../../domain/records/limits';
import { readQuantity } from '../../domain/rules/items';
import { IconButton } from '../kit/Button';
import { TextField } from './TextField';

interface Props {
  label?: string;
  most?: number;
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function QuantityField({ label = 'Quantity', most = LIMITS.quantity, value, error, onChange }: Props) {
  const quantity = readQuantity(value) || 0;
  const step = (by: number) => onChange(String(Math.min(most, quantity + by)));
  return (
    <TextField
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      error={error}
      onChangeText={onChange}
      style={styles.number}
      before={
        <IconButton repeatable label="One fewer" icon="minus" disabled={quantity <= 1} onPress={() => step(-1)} />
      }
      after={<IconButton repeatable label="One more" icon="plus" disabled={quantity >= most} onPress={() => step(1)} />}
    />
  );
}

const styles = StyleSheet.create({ number: { textAlign: 'center', paddingLeft: 0, paddingRight: 0 } });
