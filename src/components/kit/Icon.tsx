import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_CATEGORIES as BUILT_IN } from '../../content/builtInCategories';
import { SPACE_ICONS } from '../../content/spaceIcons';
import { colors, tint } from '../../theme/colors';
import { radii } from '../../theme/metrics';

export type IconName = keyof typeof Glyphs.glyphMap;

export const ICON_FONT = Glyphs.font;

export const spaceLook = (key: string | undefined) => SPACE_ICONS.find((icon) => icon.key === key) ?? SPACE_ICONS[0];

export const spaceIcon = (key: string | undefined): IconName => spaceLook(key).glyph;

const CATEGORY_ICONS = new Map<string, IconName>([
  [BUILT_IN.household.id, 'broom'],
  [BUILT_IN.seasonal.id, 'snowflake'],
  [BUILT_IN.stationery.id, 'pencil-outline'],
  [BUILT_IN.cosmetics.id, 'lipstick'],
  [BUILT_IN.kitchenware.id, 'silverware-fork-knife'],
  [BUILT_IN.storageBox.id, 'package-variant-closed'],
]);

export const categoryIcon = (id: string): IconName => CATEGORY_ICONS.get(id) ?? 'tag-outline';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = colors.secondary }: Props) {
  return <Glyphs name={name} size={size} color={color} aria-hidden />;
}

export function IconDisc({ name, size = 40, color }: Props) {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: color ? tint(color) : colors.accentSoft }]}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={color ?? colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
