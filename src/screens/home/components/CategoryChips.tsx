import { StyleSheet, View } from 'react-native';

import { CategoryChip } from '../../../components/categories/CategoryChip';
import { ChipRow } from '../../../components/kit/Chip';
import type { CategoryCount } from '../../../domain/rules/categories';
import { spacing } from '../../../theme/metrics';

const MOST_IN_ONE_ROW = 2;

interface Props {
  inUse: readonly CategoryCount[];
  chosenId: string | undefined;
  onChoose(id: string | null): void;
}

/** The categories in use, in at most two rows whose chips line up. */
export function CategoryChips({ inUse, ...choice }: Props) {
  const rows = inUse.length > MOST_IN_ONE_ROW ? 2 : 1;
  const columns = Array.from({ length: Math.ceil(inUse.length / rows) }, (_, at) =>
    inUse.slice(at * rows, (at + 1) * rows),
  );
  return (
    <View style={styles.edgeToEdge}>
      <ChipRow inset>
        {columns.map((column, at) => (
          <View key={at}>
            {column.map((entry) => (
              <CategoryChip key={entry.category.id} {...entry} {...choice} />
            ))}
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -spacing.page } });
