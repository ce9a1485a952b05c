import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, spaceLook } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import { NAME_LINES, nameSizeFor } from '../../../domain/floorPlan/nameSize';
import type { Space } from '../../../domain/records/schemas';
import { counted } from '../../../domain/text/plainText';
import { colors, floors, tint } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';

export const HOLD_MS = 300;
const CLEAR_OF_WALLS = 7;

interface Props {
  space: Space;
  count: number;
  width: number;
  height: number;
  /** The colour of the category that the plan is a map of. */
  mapColor: string | undefined;
  editing: boolean;
  onPress(space: Space): void;
  onHold(): void;
}

export const SpaceTile = memo(function SpaceTile({
  space,
  count,
  width,
  height,
  mapColor,
  editing,
  onPress,
  onHold,
}: Props) {
  const faded = mapColor !== undefined && count === 0;
  const { glyph, floor } = spaceLook(space.icon);
  const backgroundColor = faded ? colors.page : mapColor ? tint(mapColor) : floors[floor];
  const fontSize = nameSizeFor(space.name, width - 2 * CLEAR_OF_WALLS);
  return (
    <Touchable
      testID="space-tile"
      aria-label={`${space.name}, ${counted(count, 'item')}`}
      onPress={() => onPress(space)}
      onLongPress={onHold}
      delayLongPress={HOLD_MS}
      style={[styles.tile, { width, height }]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor }, editing && styles.loose]}>
        {editing && <Icon name="pencil-outline" size={14} color={colors.accentText} />}
      </View>
      <View style={faded && styles.fadedIcon}>
        <Icon name={glyph} size={28} color={faded ? undefined : (mapColor ?? colors.accentText)} />
      </View>
      <Text
        variant="label"
        tone={faded ? 'secondary' : 'text'}
        numberOfLines={NAME_LINES}
        maxFontSizeMultiplier={space.width === 1 ? 1 : 1.3}
        style={[styles.name, { fontSize, lineHeight: fontSize + 3 }]}
      >
        {space.name}
      </Text>
      <Text
        variant="detail"
        numberOfLines={1}
        maxFontSizeMultiplier={space.width === 1 ? 1 : 1.3}
        style={{ fontSize: count < 1000 || space.width > 1 ? 12 : 10 }}
      >
        {counted(count, 'item')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: CLEAR_OF_WALLS },
  loose: {
    alignItems: 'flex-end',
    margin: 2,
    padding: 3,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.wall,
  },
  fadedIcon: { opacity: 0.4 },
  name: { marginTop: 2, maxWidth: '100%', textAlign: 'center' },
});
