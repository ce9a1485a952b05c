import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { formatNumber } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { radii, spacing, TOUCH } from '../../theme/metrics';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Follows the label, and stays in view when the label has to be cut. */
  suffix?: string;
  count?: number;
  icon?: IconName;
  iconColor?: string;
  selected?: boolean;
  maxWidth?: number;
  onPress(): void;
  onRemove?(): void;
}

export function Chip({ label, suffix, count, icon, iconColor, selected, maxWidth, onPress, onRemove }: Props) {
  const name = suffix ? `${label} · ${suffix}` : label;
  return (
    <View style={[styles.chip, suffix !== undefined && styles.withSuffix, maxWidth !== undefined && { maxWidth }]}>
      <View style={[styles.pill, selected && styles.selected]} />
      <Touchable
        aria-label={count === undefined ? name : `${name}, ${count}`}
        selected={selected}
        onPress={onPress}
        style={[styles.content, icon && styles.afterIcon, onRemove && styles.beforeRemove]}
      >
        {icon && <Icon name={icon} size={16} color={selected ? colors.text : iconColor} />}
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {suffix && (
          <Text variant="label" numberOfLines={1} style={styles.suffix}>
            {`· ${suffix}`}
          </Text>
        )}
        {count !== undefined && (
          <Text variant="detail" tone={selected ? 'text' : 'secondary'}>
            {formatNumber(count)}
          </Text>
        )}
      </Touchable>
      {onRemove && (
        <IconButton label={`Remove ${name}`} icon="close" size={16} color={colors.text} onPress={onRemove} />
      )}
    </View>
  );
}

/** One line of chips that scrolls sideways. `inset` keeps them in line with the page when the row runs edge to edge. */
export function ChipRow({ ref, children, inset }: { ref?: Ref<ScrollView>; children: ReactNode; inset?: boolean }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      // A mouse cannot swipe, so a browser keeps its scroll bar.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={[styles.row, inset && styles.inset]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', minHeight: TOUCH, maxWidth: 260 },
  // The whole width of the page on the narrowest phone.
  withSuffix: { maxWidth: 288 },
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  // Keeps the icons in line where chips are stretched to one width.
  afterIcon: { justifyContent: 'flex-start' },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
  suffix: { flexShrink: 0, maxWidth: 130 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.page },
});
