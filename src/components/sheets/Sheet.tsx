import { type ReactNode, useContext, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { COLUMN, radii, spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { IconButton } from '../kit/Button';
import { Text } from '../kit/Text';
import { SheetContext } from './sheetStack';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  /** Takes most of the screen's height, for a list. */
  tall?: boolean;
  /** Asked before the sheet is closed without an answer. */
  mayCancel?(): Promise<boolean>;
  children?: ReactNode;
}

export function Sheet({ title, footer, tall, mayCancel, children }: SheetProps) {
  const sheet = useContext(SheetContext);
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(32));

  async function requestCancel() {
    if (!mayCancel || (await mayCancel())) sheet?.cancel();
  }
  useEffect(() => {
    if (sheet) sheet.back = requestCancel;
  });
  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [rise]);

  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        onPress={requestCancel}
      />
      <Animated.View
        style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom, transform: [{ translateY: rise }] }]}
      >
        <View style={styles.header}>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={4} style={[shapes.fill, styles.title]}>
            {title}
          </Text>
          <IconButton label="Close" icon="close" color={colors.secondary} onPress={requestCancel} />
        </View>
        <View style={tall ? shapes.fill : styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tall: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.gap,
    paddingLeft: spacing.page,
    paddingRight: 6,
  },
  title: { paddingTop: 9 },
  body: { flexShrink: 1 },
  footer: { gap: spacing.sm, padding: spacing.page, paddingTop: spacing.sm },
});
