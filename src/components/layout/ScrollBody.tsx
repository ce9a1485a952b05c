import { createContext, type ReactNode, type RefObject, useContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useToastRoom } from './useToastRoom';

interface Scroller {
  scrollView: RefObject<ScrollView | null>;
  /** Keeps a field in view as the keyboard opens and the page grows. Null lets go. */
  follow(field: View | null): void;
}

const ScrollerContext = createContext<Scroller | null>(null);

export const useScroller = () => useContext(ScrollerContext);

interface Props {
  /** For a page with a web view, where a tap that the page seems not to handle must not close the keyboard. */
  keepsKeyboard?: boolean;
  /** Called as the page is scrolled to within two screens of its end. */
  onNearEnd?(): void;
  children: ReactNode;
}

/** A padded page that scrolls. */
export function ScrollBody({ keepsKeyboard, onNearEnd, children }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0, field: null as View | null });

  const scroller = useMemo(() => {
    function reveal() {
      if (!content.current) return;
      view.current.field?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + spacing.page - view.current.height);
        if (y > view.current.offset) scrollView.current?.scrollTo({ y });
      });
    }
    function follow(field: View | null) {
      view.current.field = field;
      reveal();
    }
    return { scrollView, follow, reveal };
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps={keepsKeyboard ? 'always' : 'handled'}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        view.current.offset = contentOffset.y;
        if (contentOffset.y + 3 * view.current.height > contentSize.height) onNearEnd?.();
      }}
      onContentSizeChange={scroller.reveal}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        scroller.reveal();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, useToastRoom()]}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.page, gap: spacing.md },
});
