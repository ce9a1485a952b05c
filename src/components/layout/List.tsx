import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { rowKey } from './rowKey';
import { createRowMetrics } from './rowMetrics';
import { useToastRoom } from './useToastRoom';

const HEADER = 'header';
/** Rows before the one scrolled to that stay in view. */
const CONTEXT = 130;

export interface ListHandle {
  scrollToRow(index: number): void;
  /** If this heading is stuck to the top, scrolls back to where it belongs. */
  returnToHeading(id: string): void;
}

interface Props<T> {
  ref?: Ref<ListHandle>;
  rows: readonly T[];
  /** The usual height of a row with its gap. Rows may be any height. */
  rowHeight: number;
  renderRow(row: T): ReactNode;
  /** For rows that draw their own gaps. */
  gapless?: boolean;
  /** The id of the row that stays in view while this one is at the top. */
  headingIdOf?(row: T): string | undefined;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A virtualized list that can jump to any row, however far down and however its rows wrap. */
export function List<T extends { id: string }>({
  ref,
  rows,
  rowHeight,
  renderRow,
  gapless,
  headingIdOf,
  header,
  empty,
}: Props<T>) {
  const list = useRef<FlatList<T>>(null);
  const [metrics] = useState(() => createRowMetrics(rowHeight));
  const keys = useMemo(() => [HEADER, ...rows.map(({ id }) => id)], [rows]);

  // Not FlatList's sticky headers: in a browser they pile up, and on Android changing them can crash the app.
  const [stuckId, setStuckId] = useState<string>();
  const stuckIndex = stuckId === undefined ? -1 : rows.findIndex(({ id }) => id === stuckId);
  const stuckRow = rows[stuckIndex];
  function stickHeadingAt(offset: number) {
    const top = rows[metrics.indexAt(keys, offset)];
    setStuckId(top && headingIdOf?.(top));
  }

  useImperativeHandle(ref, () => ({
    returnToHeading(id) {
      if (id === stuckId)
        list.current?.scrollToOffset({ offset: metrics.layoutOf(keys, stuckIndex).offset, animated: false });
    },
    scrollToRow(index) {
      const offset = index === 0 ? 0 : Math.max(0, metrics.layoutOf(keys, index).offset - CONTEXT);
      list.current?.scrollToOffset({ offset, animated: false });
    },
  }));

  const measuring = (key: string, style: object | false, children: ReactNode) => (
    <View style={style} onLayout={({ nativeEvent }) => metrics.measured(key, nativeEvent.layout.height)}>
      {children}
    </View>
  );

  return (
    <>
      <FlatList
        ref={list}
        data={rows}
        tabIndex={0}
        keyExtractor={({ id }) => rowKey(id)}
        renderItem={({ item, index }) =>
          index === stuckIndex ? (
            <View style={{ height: metrics.layoutOf(keys, index).length }} />
          ) : (
            measuring(item.id, !gapless && styles.row, renderRow(item))
          )
        }
        getItemLayout={(_, index) => metrics.layoutOf(keys, index)}
        ListHeaderComponent={measuring(HEADER, gapless ? styles.slimHeader : styles.header, header)}
        onScroll={({ nativeEvent }) => stickHeadingAt(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        ListEmptyComponent={empty}
        initialNumToRender={14}
        maxToRenderPerBatch={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // In a browser this would also take the focus from a field whenever the list is scrolled by code.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={[styles.content, useToastRoom()]}
      />
      {stuckRow && <View style={styles.stuck}>{renderRow(stuckRow)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  header: { paddingTop: spacing.md },
  slimHeader: { paddingTop: spacing.xs },
  stuck: { position: 'absolute', top: 0, left: spacing.page, right: spacing.page },
  row: { paddingBottom: spacing.sm },
});
