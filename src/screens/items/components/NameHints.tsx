import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/kit/Button';
import { Chip, ChipRow } from '../../../components/kit/Chip';
import { Text } from '../../../components/kit/Text';
import { placeName } from '../../../domain/rules/items';
import { completions } from '../../../domain/suggest/completions';
import { sameThings } from '../../../domain/suggest/ownItems';
import { counted, quoted } from '../../../domain/text/plainText';
import { currentHome, useHome } from '../../../store/home';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

const MOST_TWINS = 3;

interface Props {
  name: string;
  /** The item that is being named. */
  itemId: string;
  onComplete(name: string): void;
  onOpen(itemId: string): void;
}

/** Completions of a name, and where the home already has such a thing. */
export function NameHints({ name, itemId, onComplete, onOpen }: Props) {
  const home = useHome((snapshot) => snapshot);
  // Only a keystroke changes them, so the save of this very item does not wait for them.
  const names = useMemo(() => completions(currentHome().items, name), [name]);
  const twins = sameThings(home.items, name).filter(({ id }) => id !== itemId);

  return (
    <>
      {names.length > 0 && (
        <View testID="completions" role="group" aria-label="Suggestions" style={styles.completions}>
          <ChipRow>
            {names.map((label) => (
              <Chip key={label} label={label} onPress={() => onComplete(label)} />
            ))}
          </ChipRow>
        </View>
      )}
      {twins.length > 0 && (
        <View testID="duplicate-hint" style={styles.twins}>
          {twins.slice(0, MOST_TWINS).map((twin) => (
            <View key={twin.id} style={shapes.row}>
              <Text variant="detail" tone="text" style={[shapes.fill, styles.line]}>
                {`You already have ${quoted(twin.name)} ×${twin.quantity} in ${placeName(home, twin)}`}
              </Text>
              <Button kind="link" label="Open" onPress={() => onOpen(twin.id)} />
            </View>
          ))}
          {twins.length > MOST_TWINS && (
            <Text
              variant="detail"
              style={styles.line}
            >{`And ${counted(twins.length - MOST_TWINS, 'other')}. Search finds them all.`}</Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  completions: { marginVertical: -spacing.sm },
  twins: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
  line: { paddingVertical: spacing.sm },
});
