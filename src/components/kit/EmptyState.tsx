import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.empty}>
      <IconDisc name={icon} size={64} />
      <Text variant="title" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.lg, paddingHorizontal: spacing.sm },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
