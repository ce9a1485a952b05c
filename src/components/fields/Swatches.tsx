import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface Props {
  label: string;
  options: readonly { value: string; label: string; picture: ReactNode }[];
  value: string;
  onChange(value: string): void;
}

/** One choice from a grid of small pictures: icons or colours. */
export function Swatches({ label, options, value, onChange }: Props) {
  return (
    <View>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <View style={[styles.ring, option.value === value && styles.chosen]}>{option.picture}</View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, paddingTop: spacing.xs },
  cell: { width: '20%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  chosen: { borderColor: colors.text },
});
