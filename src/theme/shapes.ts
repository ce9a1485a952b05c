import { StyleSheet } from 'react-native';

import { colors } from './colors';
import { radii, spacing } from './metrics';

/** The few layouts that recur on every screen. */
export const shapes = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stack: { gap: spacing.gap },
  /** With `card`: holds a tappable row and its buttons side by side. */
  holder: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.md,
  },
});
