import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceGroup } from '../../domain/rules/placeGroups';
import { counted } from '../../domain/text/plainText';
import { colors } from '../../theme/colors';
import { spacing, TOUCH } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Icon, spaceIcon } from '../kit/Icon';
import { Text } from '../kit/Text';

interface Props {
  group: PlaceGroup;
  title: string;
  children?: ReactNode;
}

export function GroupHeader({ group: { space, container, items }, title, children }: Props) {
  return (
    <View testID="group-header" style={styles.header}>
      <Icon name={container ? 'archive-outline' : spaceIcon(space.icon)} color={colors.accentText} />
      <View style={[shapes.fill, styles.names]}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="detail">{items.length > 0 ? counted(items.length, 'item') : 'Empty'}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    marginTop: spacing.sm,
    marginRight: -spacing.sm,
  },
  names: { paddingLeft: spacing.gap },
});
