import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '../../domain/records/schemas';
import { counted } from '../../domain/text/plainText';
import { useDeviceNotes } from '../../store/deviceNotes';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Chip } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { openCategorize } from './categorizeSheet';

interface Props {
  items: readonly Item[];
  /** A chip, for a row of filters. By default it is a line of its own. */
  asChip?: boolean;
}

/** Counts the items that have no category and were not left so on purpose, and opens a sheet to sort them. */
export function CategorizePrompt({ items, asChip }: Props) {
  const leftIds = useDeviceNotes((notes) => notes.leftUncategorized);
  const unsorted = useMemo(() => {
    const left = new Set(leftIds);
    return items.filter(({ id, categoryId }) => categoryId === null && !left.has(id));
  }, [items, leftIds]);
  if (unsorted.length === 0) return null;

  const label = `Categorize ${counted(unsorted.length, 'item')}`;
  const open = () => openCategorize(unsorted);
  if (asChip) return <Chip label={label} icon="tag-outline" iconColor={colors.accentText} onPress={open} />;
  return (
    <Touchable aria-label={label} onPress={open} style={[shapes.row, styles.prompt]}>
      <Icon name="tag-outline" size={18} color={colors.accentText} />
      <Text variant="label" style={shapes.fill}>
        {label}
      </Text>
      <Icon name="chevron-right" color={colors.accentText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.accentSoft },
});
