import { memo } from 'react';
import { Text as Span, StyleSheet, View } from 'react-native';

import { ItemBadges } from '../../../components/items/ItemRow';
import { IconDisc, spaceIcon } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import { byId } from '../../../domain/records/recordLists';
import type { Item } from '../../../domain/records/schemas';
import { placeName } from '../../../domain/rules/items';
import { emphasize, type Segment, snippet } from '../../../domain/search/emphasis';
import { useHome } from '../../../store/home';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';
import { fonts } from '../../../theme/typography';

const spans = (segments: readonly Segment[]) =>
  segments.map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} testID="match" style={styles.match}>
        {text}
      </Span>
    ) : (
      text
    ),
  );

interface Props {
  item: Item;
  /** The words to emphasize, joined by spaces so that the row only redraws when they change. */
  emphasis: string;
  /** Why it was found, when that was by another word. */
  reason: string | undefined;
  close: boolean;
  onOpen(itemId: string): void;
}

export const ResultRow = memo(function ResultRow({ item, emphasis, reason, close, onOpen }: Props) {
  const place = useHome((home) => placeName(home, item));
  const icon = useHome((home) => byId(home.spaces).get(item.spaceId)?.icon);
  const category = useHome((home) => byId(home.categories).get(item.categoryId ?? ''));
  const words = emphasis.split(' ');
  return (
    <Touchable
      testID={close ? 'close-match' : 'search-result'}
      onPress={() => onOpen(item.id)}
      style={[shapes.card, shapes.row, styles.row]}
    >
      <IconDisc name={spaceIcon(icon)} color={category?.color} />
      <View style={shapes.fill}>
        <Text variant="row">{spans(emphasize(item.name, words))}</Text>
        <Text variant="label" tone="accentText">
          {spans(emphasize(place, words))}
        </Text>
        {item.memo.trim() !== '' && (
          <Text variant="detail" numberOfLines={1}>
            {spans(snippet(item.memo, words))}
          </Text>
        )}
        {category && <Text variant="detail">{spans(emphasize(category.name, words))}</Text>}
        {reason && (
          <Text testID="match-reason" variant="detail">
            {reason}
          </Text>
        )}
      </View>
      <ItemBadges item={item} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gap },
  match: { fontFamily: fonts.heavy, color: colors.text, backgroundColor: colors.highlight },
});
