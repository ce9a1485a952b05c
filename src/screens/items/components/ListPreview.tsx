import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/kit/Text';
import type { ListLine } from '../../../domain/lists/itemList';
import { findById } from '../../../domain/records/recordLists';
import { counted } from '../../../domain/text/plainText';
import { useHome } from '../../../store/home';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

const MOST_SHOWN = 100;

interface Props {
  lines: readonly ListLine[];
  categoryOf(line: ListLine): string | null;
}

/** How each line will be saved. */
export function ListPreview({ lines, categoryOf }: Props) {
  const categories = useHome((home) => home.categories);
  return (
    <View style={[shapes.card, styles.card]}>
      {lines.slice(0, MOST_SHOWN).map((line, index) => {
        const category = findById(categories, categoryOf(line));
        return (
          <View key={line.line} testID="preview-row" style={[shapes.row, styles.line, index > 0 && styles.ruled]}>
            <View style={shapes.fill}>
              <Text variant="label" numberOfLines={3}>
                {line.name}
              </Text>
              <Text variant="detail" tone={line.error ? 'danger' : 'secondary'}>
                {line.error ?? category?.name ?? 'No category'}
              </Text>
            </View>
            {!line.error && <Text variant="label">{`×${line.quantity}`}</Text>}
          </View>
        );
      })}
      {lines.length > MOST_SHOWN && (
        <Text variant="detail" style={styles.line}>{`And ${counted(lines.length - MOST_SHOWN, 'other')}.`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  line: { paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderColor: colors.separator },
});
