import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Draggable } from '../../../components/drag/Draggable';
import { Icon } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { Touchable } from '../../../components/kit/Touchable';
import { COLUMNS, layOutPlan, type Plot } from '../../../domain/floorPlan/layout';
import { byId } from '../../../domain/records/recordLists';
import type { Item, Space } from '../../../domain/records/schemas';
import { itemsBySpace } from '../../../domain/rules/placeGroups';
import { reorderSpaces } from '../../../store/actions/spaces';
import { colors } from '../../../theme/colors';
import { COLUMN, radii, spacing } from '../../../theme/metrics';
import { HOLD_MS, SpaceTile } from './SpaceTile';
import { Walls } from './Walls';

/** Room for three lines of a name. */
const TILE_HEIGHT = 116;

interface Props {
  spaces: Space[];
  /** The items that the tiles count. */
  items: readonly Item[];
  mapColor: string | undefined;
  editing: boolean;
  onPress(space: Space): void;
  onHold(): void;
  onAddSpace(beforeSpaceId: string | undefined): void;
}

export function FloorPlan({ spaces, items, onPress, onAddSpace, ...tile }: Props) {
  // A mouse reports a click when it lets go of a dragged tile.
  const dragging = useRef(false);
  const press = useCallback((space: Space) => !dragging.current && onPress(space), [onPress]);

  const { width, fontScale } = useWindowDimensions();
  const cell = useMemo(
    () => ({
      width: Math.floor((Math.min(width, COLUMN) - 2 * spacing.md) / COLUMNS),
      height: Math.round(TILE_HEIGHT * Math.min(Math.max(1, fontScale), 1.15)),
    }),
    [width, fontScale],
  );
  const plots = useMemo(() => layOutPlan(spaces), [spaces]);

  function renderTile(id: string) {
    const space = byId(spaces).get(id);
    const count = itemsBySpace(items).get(id)?.length ?? 0;
    return (
      space && (
        <SpaceTile
          {...tile}
          onPress={press}
          space={space}
          count={count}
          width={space.width * cell.width}
          height={cell.height}
        />
      )
    );
  }

  const renderEmptyPlot = ({ row, column, width: cells, space }: Plot, index: number) =>
    !space && (
      <View
        key={index}
        style={[
          styles.plot,
          { top: row * cell.height, left: column * cell.width, width: cells * cell.width, height: cell.height },
        ]}
      >
        <Touchable
          aria-label="Add space here"
          onPress={() => onAddSpace(plots[index + 1]?.space?.id)}
          style={styles.add}
        >
          <Icon name="plus" size={20} />
          <Text variant="detail" maxFontSizeMultiplier={1.15} style={styles.addLabel}>
            Add space
          </Text>
        </Touchable>
      </View>
    );

  return (
    // Half a point to spare, so that rounding never wraps a full row.
    <View style={[styles.plan, { width: COLUMNS * cell.width + 0.5 }]}>
      <Draggable
        ids={spaces.map(({ id }) => id)}
        renderRecord={renderTile}
        holdMs={HOLD_MS}
        picksUpInMotion={tile.editing}
        onDragging={(on) => (dragging.current = on) && tile.onHold()}
        onReorder={reorderSpaces}
      />
      {!tile.editing && plots.map(renderEmptyPlot)}
      {!tile.editing && <Walls plots={plots} cell={cell} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { alignSelf: 'center' },
  plot: { position: 'absolute', padding: spacing.sm + 1 },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
    borderColor: colors.border,
  },
  addLabel: { textAlign: 'center' },
});
