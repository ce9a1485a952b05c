import { type ComponentType, createContext, memo, type ReactNode, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { spacing } from '../../theme/metrics';

export interface DraggableProps {
  ids: string[];
  renderRecord(id: string): ReactNode;
  /** With it, the records are tiles that drag after this long a hold. Without, rows with a `DragHandle`. */
  holdMs?: number;
  /** Whether a finger that is already on its way still picks a tile up. */
  picksUpInMotion?: boolean;
  onDragging?(dragging: boolean): void;
  onReorder(ids: string[]): void;
}

/** A browser sends the click a moment after the touch has ended. */
const TAP_SETTLES_MS = 100;

const HandleContext = createContext<ComponentType<{ children?: ReactNode }>>(View);

const useSortables = create<Partial<typeof import('./sortables')>>(() => ({}));

async function loadSortables() {
  try {
    const { SortableRecords, Handle } = await import('./sortables');
    useSortables.setState({ SortableRecords, Handle });
  } catch {
    // A browser has gone offline too soon. Every drag still has its button.
  }
}

/** Records to drag into another order. The libraries for that are half of the app, so it draws without them first. */
export const Draggable = memo(function Draggable(props: DraggableProps) {
  const { SortableRecords, Handle = View } = useSortables();
  // Swapping the records under a finger or a mouse would lose its tap.
  const [touched, setTouched] = useState(false);
  const hold = () => setTouched(true);
  const release = () => void setTimeout(() => setTouched(false), TAP_SETTLES_MS);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(loadSortables));
    return () => cancelAnimationFrame(frame);
  }, []);

  if (SortableRecords && !touched) {
    return (
      <View testID="draggable">
        <HandleContext value={Handle}>
          <SortableRecords {...props} />
        </HandleContext>
      </View>
    );
  }
  return (
    <View
      style={props.holdMs ? styles.tiles : styles.rows}
      {...(Platform.OS === 'web'
        ? { onPointerDown: hold, onPointerUp: release, onPointerLeave: release }
        : { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release })}
    >
      {props.ids.map((id) => (
        <View key={id}>{props.renderRecord(id)}</View>
      ))}
    </View>
  );
});

export function DragHandle({ children }: { children: ReactNode }) {
  const Handle = useContext(HandleContext);
  return <Handle>{children}</Handle>;
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap' }, rows: { gap: spacing.sm } });
