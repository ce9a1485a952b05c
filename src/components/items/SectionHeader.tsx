import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameSection, type Section } from '../../domain/listings/sections';
import { hasChangedFields } from '../../domain/records/recordLists';
import { counted, formatNumber } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Tick } from '../kit/Checkbox';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

export type SectionActions = (section: Section, state: { folded: boolean; select(): void }) => ReactNode;

interface Props {
  section: Section;
  folded: boolean;
  highlighted: boolean;
  /** Undefined unless the list is selecting. */
  checked: boolean | undefined;
  actions: SectionActions;
  onFold(id: string, folded: boolean): void;
  onSelect(itemIds: readonly string[]): void;
}

const areSameProps = (a: Props, b: Props) =>
  isSameSection(a.section, b.section) && !hasChangedFields(a, { ...b, section: a.section });

/** A heading that folds its items away, and then becomes a card that sums them up. */
export const SectionHeader = memo(function SectionHeader({
  section,
  folded,
  highlighted,
  checked,
  actions,
  onFold,
  onSelect,
}: Props) {
  const { title, total, detail, summary, items } = section;
  const select = () => onSelect(items.map(({ id }) => id));
  const count = total ? `×${formatNumber(total)}` : items.length > 0 ? counted(items.length, 'item') : 'Empty';
  const line = [detail, folded && summary].filter(Boolean).join(' · ');
  return (
    <View style={[styles.backing, folded && styles.apart]}>
      <View
        testID="group-header"
        aria-current={highlighted || undefined}
        style={[folded && shapes.card, shapes.holder, highlighted && styles.highlighted]}
      >
        <Touchable
          aria-expanded={!folded}
          repeatable
          onPress={() => onFold(section.id, !folded)}
          style={[shapes.fill, shapes.holder, styles.toggle]}
        >
          <Icon name={folded ? 'chevron-right' : 'chevron-down'} size={20} color={colors.accentText} />
          <View style={shapes.fill}>
            <View style={[shapes.wrap, styles.names]}>
              <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
              <Text variant="detail">{count}</Text>
            </View>
            {line ? (
              <Text variant="detail" numberOfLines={total ? 2 : 1}>
                {line}
              </Text>
            ) : null}
          </View>
        </Touchable>
        {checked === undefined && actions(section, { folded, select })}
        {checked !== undefined && items.length > 0 && (
          <Touchable
            role="checkbox"
            aria-label={`Select all in ${title}`}
            aria-checked={checked}
            onPress={select}
            style={styles.tick}
          >
            <Tick checked={checked} />
          </Touchable>
        )}
      </View>
    </View>
  );
}, areSameProps);

const styles = StyleSheet.create({
  // Rows scroll away behind a heading that sticks.
  backing: { backgroundColor: colors.page },
  apart: { paddingVertical: 2 },
  highlighted: { borderRadius: radii.card, backgroundColor: colors.highlight },
  toggle: { gap: 2, paddingVertical: 3, paddingLeft: 2 },
  tick: { alignItems: 'center', justifyContent: 'center' },
  names: { alignItems: 'baseline' },
  title: { flexShrink: 1, lineHeight: 20 },
});
