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
}

interface Props<T> {
  ref?: Ref<ListHandle>;
  rows: readonly T[];
  /** The usual height of a row with its gap. Rows may be any height. */
  rowHeight: number;
  renderRow(row: T): ReactNode;
  /** For rows that draw their own gaps. */
  gapless?: boolean;
  /** Whether a row stays at the top until the next such row comes. */
  sticks?(row: T): boolean;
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
  sticks,
  header,
  empty,
}: Props<T>) {
  const list = useRef<FlatList<T>>(null);
  const [metrics] = useState(() => createRowMetrics(rowHeight));
  const keys = useMemo(() => [HEADER, ...rows.map(({ id }) => id)], [rows]);

  useImperativeHandle(ref, () => ({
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
    <FlatList
      ref={list}
      data={rows}
      tabIndex={0}
      keyExtractor={({ id }) => rowKey(id)}
      renderItem={({ item }) => measuring(item.id, !gapless && styles.row, renderRow(item))}
      getItemLayout={(_, index) => metrics.layoutOf(keys, index)}
      ListHeaderComponent={measuring(HEADER, gapless ? styles.slimHeader : styles.header, header)}
      stickyHeaderIndices={sticks && rows.flatMap((row, index) => (sticks(row) ? index + 1 : []))}
      ListEmptyComponent={empty}
      initialNumToRender={14}
      maxToRenderPerBatch={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // In a browser this would also take the focus from a field whenever the list is scrolled by code.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={[styles.content, useToastRoom()]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
  header: { paddingTop: spacing.md },
  slimHeader: { paddingTop: spacing.xs },
  row: { paddingBottom: spacing.sm },
});
