import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc, spaceIcon } from '../../../components/kit/Icon';
import { SectionTitle } from '../../../components/kit/Row';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import type { KeyedEntry } from '../../../domain/lists/entry';
import { decideFields, type PreviewItem } from '../../../domain/lists/preview';
import { leftOutTextOf, type PlaceRow, type PreviewRow } from '../../../domain/lists/previewRows';
import { findById } from '../../../domain/records/recordLists';
import type { Snapshot } from '../../../domain/records/snapshot';
import { counted } from '../../../domain/text/plainText';
import { colors } from '../../../theme/colors';
import { radii, spacing, TOUCH } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

const Warning = ({ line, warning }: Pick<KeyedEntry, 'line' | 'warning'>) =>
  warning ? <Text variant="detail" tone="danger">{`Line ${line}: ${warning}`}</Text> : null;

/** The eye tells a space from a container by its icon and size. */
const spokenTextOf = ({ kind, name, isNew, itemCount, unkept }: PlaceRow) =>
  [name, isNew ? `new ${kind}` : kind, counted(itemCount, 'item'), unkept?.warning].filter(Boolean).join(', ');

const PlaceContent = memo(function PlaceContent({ row: { kind, name, icon, isNew, itemCount } }: { row: PlaceRow }) {
  return (
    <>
      {kind === 'space' ? (
        <IconDisc name={spaceIcon(icon)} size={32} />
      ) : (
        <Icon name="archive-outline" size={20} color={colors.accentText} />
      )}
      <View style={[shapes.fill, shapes.row]}>
        <Text variant={kind === 'space' ? 'heading' : 'label'} style={styles.placeName}>
          {name}
        </Text>
        {isNew && (
          <Text variant="detail" tone="text" style={styles.newBadge}>
            New
          </Text>
        )}
      </View>
      <Text variant="detail">{counted(itemCount, 'item')}</Text>
    </>
  );
});

const ItemContent = memo(function ItemContent({ item, draftHome }: { item: PreviewItem; draftHome: Snapshot }) {
  const fields = decideFields(draftHome, item);
  const category = findById(draftHome.categories, fields.categoryId);
  const memoLines = fields.memo.split('\n');
  const details = item.willBeAdded
    ? [item.isAlreadyThere && 'Added again', category?.name, ...memoLines]
    : ['Already there, not added again', ...(item.warning ? memoLines : [])];
  return (
    <>
      <View style={shapes.fill}>
        <Text variant="label" tone={item.willBeAdded ? 'text' : 'secondary'}>
          {fields.name}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {details.filter(Boolean).join(' · ') || 'No category'}
        </Text>
        <Warning line={item.entry.line} warning={item.warning} />
      </View>
      <Text variant="label" tone={fields.quantity > 1 ? 'text' : 'secondary'}>{`×${fields.quantity}`}</Text>
    </>
  );
});

interface Props {
  row: PreviewRow;
  draftHome: Snapshot;
  onPress(): void;
}

export function PreviewLine({ row, draftHome, onPress }: Props) {
  switch (row.kind) {
    case 'leftOutTitle':
      return <SectionTitle>Left out</SectionTitle>;
    case 'leftOut':
      return (
        <Touchable testID="left-out-row" onPress={onPress} style={[shapes.card, styles.line, styles.notAdded]}>
          <Text variant="detail" numberOfLines={2}>
            {leftOutTextOf(row.entry)}
          </Text>
          <Warning line={row.entry.line} warning={row.entry.warning} />
        </Touchable>
      );
    case 'item':
      return (
        <Touchable
          testID="preview-row"
          onPress={onPress}
          style={[shapes.card, shapes.row, styles.line, !row.item.willBeAdded && styles.notAdded]}
        >
          <ItemContent item={row.item} draftHome={draftHome} />
        </Touchable>
      );
    default: {
      // The chosen place has nothing in the list to change.
      const Frame = row.headings.length + row.namesInCells.length > 0 ? Touchable : View;
      return (
        <Frame
          testID="preview-place"
          accessible
          aria-label={spokenTextOf(row)}
          onPress={onPress}
          style={[styles.place, styles[row.kind]]}
        >
          <View style={shapes.row}>
            <PlaceContent row={row} />
          </View>
          {row.unkept && <Warning {...row.unkept} />}
        </Frame>
      );
    }
  }
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingVertical: 6 },
  notAdded: { backgroundColor: colors.page, borderStyle: 'dashed' },
  place: { justifyContent: 'center', minHeight: TOUCH, marginBottom: -spacing.sm },
  space: { marginTop: spacing.xs },
  container: { paddingLeft: 6 },
  placeName: { flexShrink: 1 },
  newBadge: { paddingHorizontal: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.highlight },
});
