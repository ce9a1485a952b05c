import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { spacing } from '../../theme/metrics';
import { rowKey } from '../layout/rowKey';
import { useScroller } from '../layout/ScrollBody';
import type { DraggableProps } from './Draggable';

export const Handle = Sortable.Handle;

/** Hands the page to the list, which scrolls it at its edges. It comes first, so its effect runs before the list's. */
function PageLink({ to }: { to: AnimatedRef<ScrollView> }) {
  const scrollView = useScroller()?.scrollView;
  useEffect(() => void to(scrollView?.current), [to, scrollView]);
  return null;
}

export function SortableRecords({ ids, renderRecord, holdMs, picksUpInMotion, onDragging, onReorder }: DraggableProps) {
  const scrollableRef = useAnimatedRef<ScrollView>();
  const window = useWindowDimensions();

  const shared = {
    scrollableRef,
    enableActiveItemSnap: false,
    itemEntering: null,
    itemExiting: null,
    onDragStart: () => onDragging?.(true),
    onActiveItemDropped: () => onDragging?.(false),
  };

  const list = holdMs ? (
    <Sortable.Flex
      {...shared}
      dragActivationDelay={holdMs}
      dragActivationFailOffset={picksUpInMotion ? window.height : 8}
      activeItemScale={1.05}
      onDragEnd={({ order, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(order(ids))}
    >
      {ids.map((id) => (
        <View key={rowKey(id)}>{renderRecord(id)}</View>
      ))}
    </Sortable.Flex>
  ) : (
    <Sortable.Grid
      {...shared}
      columns={1}
      customHandle
      data={ids}
      keyExtractor={rowKey}
      renderItem={({ item }) => renderRecord(item)}
      rowGap={spacing.sm}
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
    />
  );
  return (
    <>
      <PageLink to={scrollableRef} />
      {list}
    </>
  );
}
