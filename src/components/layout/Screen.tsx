import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { shapes } from '../../theme/shapes';
import { IconButton } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Text } from '../kit/Text';
import { useToastFloor } from './ToastHost';

const LONG_TITLE = 22;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Takes the place of the back button. Null on the first screen of a tab. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Pinned under the header: a search field or filters. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard and the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, leading, actions, toolbar, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottom = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  const [floor, setFloor] = useState(0);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.height > 0 && setFloor(layout.y + layout.height);
  useEffect(() => {
    if (focused && floor > 0) useToastFloor.setState({ floor });
  }, [focused, floor]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={[styles.header, leading === null && styles.noLeading]}>
          {leading === undefined ? (
            <IconButton label="Back" icon="arrow-left" color={colors.text} onPress={navigation.goBack} />
          ) : (
            leading
          )}
          <View style={shapes.fill}>
            <Text
              variant={title.length > LONG_TITLE ? 'heading' : 'title'}
              role="heading"
              numberOfLines={4}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          </View>
          {actions}
        </View>
        {toolbar}
      </View>
      <View style={shapes.fill} onLayout={measure}>
        {children}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

/** For a screen whose record was deleted while it was open. */
export function GoneScreen({ noun }: { noun: string }) {
  return (
    <Screen title="Deleted">
      <EmptyState icon="trash-can-outline" title={`This ${noun} was deleted`} hint="Go back to carry on." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
  header: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 56, padding: 6 },
  noLeading: { paddingLeft: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
});
