import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, IconDisc, spaceIcon } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import type { Space } from '../../../domain/records/schemas';
import { counted } from '../../../domain/text/plainText';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

export const HOLD_MS = 300;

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
  // Sized so that "Refrigerator" fits a narrow tile on one line.
  const fontSize = Math.min(space.name.length > 20 ? 13 : 15, Math.floor((width - 4) / 2.95) / 2);
  return (
    <Touchable
      testID="space-tile"
      aria-label={`${space.name}, ${counted(count, 'item')}`}
      onPress={() => onPress(space)}
      onLongPress={onHold}
      delayLongPress={HOLD_MS}
      style={[styles.tile, { width, height }, faded && styles.faded, editing && styles.editing]}
    >
      <View style={styles.corner}>
        {editing ? (
          <Icon name="pencil-outline" size={16} color={colors.accentText} />
        ) : (
          <Svg width={16} height={16}>
            <Path d="M15.5 0V15.5A15.5 15.5 0 0 1 0 0" fill="none" stroke={colors.border} />
          </Svg>
        )}
      </View>
      <View style={faded && styles.fadedIcon}>
        <IconDisc name={spaceIcon(space.icon)} size={38} color={faded ? undefined : mapColor} />
      </View>
      <Text
        variant="label"
        tone={faded ? 'secondary' : 'text'}
        numberOfLines={3}
        maxFontSizeMultiplier={space.width === 1 ? 1 : 1.3}
        style={[styles.name, { fontSize, lineHeight: fontSize + 3 }]}
      >
        {space.name}
      </Text>
      <Text
        variant="detail"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: Math.min(13, fontSize) }}
      >
        {counted(count, 'item')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile, backgroundColor: colors.card },
  faded: { backgroundColor: colors.separator },
  fadedIcon: { opacity: 0.4 },
  editing: { backgroundColor: colors.page },
  corner: { position: 'absolute', top: 0, right: spacing.xs + 2 },
  name: { marginTop: spacing.xs, maxWidth: '100%', paddingHorizontal: 1, textAlign: 'center' },
});
