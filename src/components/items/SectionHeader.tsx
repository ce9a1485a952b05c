import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Section } from '../../domain/listings/sections';
import { counted, formatNumber } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface Props {
  section: Section;
  folded: boolean;
  highlighted: boolean;
  onFold(folded: boolean): void;
  children?: ReactNode;
}

/** A heading that folds its items away, and then becomes a card that sums them up. */
export function SectionHeader({
  section: { title, total, detail, summary, items },
  folded,
  highlighted,
  onFold,
  children,
}: Props) {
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
          onPress={() => onFold(!folded)}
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
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows scroll away behind a heading that sticks.
  backing: { backgroundColor: colors.page },
  apart: { paddingVertical: 2 },
  highlighted: { borderRadius: radii.card, backgroundColor: colors.highlight },
  toggle: { gap: 2, paddingVertical: 3, paddingLeft: 2 },
  names: { alignItems: 'baseline' },
  title: { flexShrink: 1, lineHeight: 20 },
});
