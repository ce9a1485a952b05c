import { createContext, type ReactNode, useContext, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { spacing } from '../../theme/metrics';

interface Scroller {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Keeps a field in view as the keyboard opens and the page grows. Null lets go. */
  follow(field: View | null): void;
}

const ScrollerContext = createContext<Scroller | null>(null);

export const useScroller = () => useContext(ScrollerContext);

interface Props {
  /** For a page with a web view, where a tap that the page seems not to handle must not close the keyboard. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

/** A padded page that scrolls. */
export function ScrollBody({ keepsKeyboard, children }: Props) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0, field: null as View | null });

  const scroller = useMemo(() => {
    function reveal() {
      if (!content.current) return;
      view.current.field?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + spacing.page - view.current.height);
        if (y > view.current.offset) scrollRef.current?.scrollTo({ y });
      });
    }
    function follow(field: View | null) {
      view.current.field = field;
      reveal();
    }
    return { scrollRef, follow, reveal };
  }, [scrollRef]);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps={keepsKeyboard ? 'always' : 'handled'}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y)}
      onContentSizeChange={scroller.reveal}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        scroller.reveal();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.page, gap: spacing.md } });
