import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: string;
  danger?: boolean;
  /** Whether the row leads to another screen. */
  opensScreen?: boolean;
  /** Without a card of its own, to share one with buttons. */
  bare?: boolean;
  children?: ReactNode;
}

/** A tappable card with an icon disc, a title and a line of detail. */
export function Row({ title, detail, icon, color, danger, opensScreen, bare, children, style, ...rest }: Props) {
  return (
    <Touchable
      aria-label={detail || children ? undefined : title}
      {...rest}
      style={[bare ? shapes.fill : shapes.card, shapes.row, styles.row, style]}
    >
      {icon && <IconDisc name={icon} size={36} color={danger ? colors.danger : color} />}
      <View style={shapes.fill}>
        <Text variant="row" tone={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {opensScreen && <Icon name="chevron-right" />}
    </Touchable>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap, gap: spacing.md },
  section: { paddingTop: spacing.sm },
});
